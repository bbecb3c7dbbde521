import Icon from './Icon.js';
import ListRow from './ListRow.js';

export default function CheckRow({ checked, ...props }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      trailing={
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          tone={checked ? 'accent' : 'outline'}
          size={26}
        />
      }
      {...props}
    />
  );
}
