import { setInCollection } from '../../hooks/useCollections.js';
import useWrite from '../../hooks/useWrite.js';
import CheckRow from '../CheckRow.js';

/** A row that puts a palette in a collection, or takes it out. */
export default function MembershipRow({ collection, paletteId, ...row }) {
  const write = useWrite();
  const isIn = collection.paletteIds.includes(paletteId);
  return (
    <CheckRow
      checked={isIn}
      onPress={() => write(() => setInCollection(collection.id, paletteId, !isIn))}
      {...row}
    />
  );
}
