import { Label, Place, circle } from '../kit/index.js';
import DataShape from './DataShape.js';

/** A chart's key. Each name is `step` on from the last; `values` are set flush at `width`. */
export default function Legend({ at, step, names, colorAt, size = 13, values, width }) {
  return names.map((name, index) => (
    <Place key={name} at={[at[0] + step[0] * index, at[1] + step[1] * index]}>
      <DataShape d={circle(size / 2, -size * 0.36, size / 2)} fill={colorAt(index)} />
      <Label at={[size * 1.6, 0]} size={size} text={name} />
      {values ? (
        <Label at={[width, 0]} size={size} face="bold" align="end" text={values[index]} />
      ) : null}
    </Place>
  ));
}
