export function memoryTokenStore() {
  let held = null;
  return {
    read: async () => held,
    write: async (token) => void (held = token),
    clear: async () => void (held = null)
  };
}
