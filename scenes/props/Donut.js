import { sector, sumOf } from '../kit/index.js';
import DataShape from './DataShape.js';

/** A ring chart of `shares`, which add up to 100. */
export default function Donut({ at, inner, outer, shares, colorAt }) {
  return shares.map((share, index) => {
    const from = sumOf(shares.slice(0, index)) * 3.6;
    return (
      <DataShape
        key={index}
        d={sector(...at, inner, outer, from + 1, from + share * 3.6 - 1)}
        fill={colorAt(index)}
      />
    );
  });
}
