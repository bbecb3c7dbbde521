// A cluster is some tones, their total weight, and their weighted mean as `l`, `a` and `b`.

/** Adds a tone to a cluster's running sums, or with a negative weight takes it out. */
export function tally(cluster, tone, weight) {
  cluster.weight += weight;
  cluster.sumL += tone.l * weight;
  cluster.sumA += tone.a * weight;
  cluster.sumB += tone.b * weight;
}

export function recenter(cluster) {
  cluster.l = Math.floor(cluster.sumL / cluster.weight);
  cluster.a = Math.floor(cluster.sumA / cluster.weight);
  cluster.b = Math.floor(cluster.sumB / cluster.weight);
  return cluster;
}

export function makeCluster(tones) {
  const cluster = { l: 0, a: 0, b: 0, weight: 0, sumL: 0, sumA: 0, sumB: 0, tones };
  for (let index = 0; index < tones.length; index++)
    tally(cluster, tones[index], tones[index].weight);
  return recenter(cluster);
}
