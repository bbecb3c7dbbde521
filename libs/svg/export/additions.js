// An addition sets a property that the file leaves unsaid: `{ element, property, valueFor }`, where
// `valueFor(changes)` gives the value, or nothing when this mapping does not need it.

function groupByElement(additions) {
  const groups = new Map();
  for (const addition of additions) {
    if (!groups.has(addition.element)) groups.set(addition.element, new Map());
    groups.get(addition.element).set(addition.property, addition);
  }
  return groups;
}

const insertion = (at, write) => ({ start: at, end: at, write });

function written(additions, changes, format) {
  return additions
    .map(({ property, valueFor }) => {
      const value = valueFor(changes);
      return value ? format(property, value) : '';
    })
    .join('');
}

/** Each addition becomes an attribute, or an inline style where something would beat an attribute. */
export function additionEdits(additions, declarationsOf) {
  return [...groupByElement(additions)].flatMap(([element, group]) => {
    const { attributes, valueStarts, start, tag } = element;
    const declarations = declarationsOf(element);
    const isContested = ({ property }) => property in attributes || declarations.has(property);
    const plain = [...group.values()].filter((addition) => !isContested(addition));
    const styled = [...group.values()].filter(isContested);
    const hasStyle = 'style' in attributes;

    // Written first in the style, so it needs "!important" to beat a later value there.
    const isOutranked = styled.some(
      ({ property }) =>
        declarations.get(property)?.isImportant || attributes.style?.includes(property)
    );
    const ending = isOutranked ? '!important;' : ';';
    const styleFor = (changes) =>
      written(styled, changes, (property, value) => `${property}:${value}${ending}`);

    const afterName = insertion(start + 1 + tag.length, (changes) => {
      const style = hasStyle ? '' : styleFor(changes);
      return (
        written(plain, changes, (property, value) => ` ${property}="${value}"`) +
        (style && ` style="${style}"`)
      );
    });
    return hasStyle ? [afterName, insertion(valueStarts.style, styleFor)] : [afterName];
  });
}
