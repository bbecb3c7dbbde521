import { useState } from 'react';
import useNameCheck from '../hooks/useNameCheck.js';
import useWrite from '../hooks/useWrite.js';
import ConfirmDialog from './ConfirmDialog.js';
import Field from './Field.js';

function OpenNameDialog({ label, initial = '', max, onSubmit, onClose, ...dialog }) {
  const [text, setText] = useState(initial);
  const { error, submit } = useNameCheck(text, max);
  const write = useWrite();
  const confirm = () => submit((name) => write(() => onSubmit(name).then(() => onClose())));

  return (
    <ConfirmDialog visible {...dialog} onConfirm={confirm} onClose={onClose}>
      <Field
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        error={error}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={confirm}
      />
    </ConfirmDialog>
  );
}

/** Asks for a name of at most `max` characters, and stays open unless `onSubmit(name)` resolves. */
export default function NameDialog({ visible, ...props }) {
  return visible ? <OpenNameDialog {...props} /> : null;
}
