/** An expected failure. Screens choose their wording by `code` and fill it from `details`. */
export class CodedError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
    this.details = details;
  }
}
