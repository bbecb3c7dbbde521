# Words whose named colors cluster by accident, so they do not become synonyms of palettes.
>
  appeal around beard boots boston bull buzz cheng chest cotta dart diminished down express face
  finger forget haute homoeopathic hong huang less link lower lusta minified only placebo
  plymouth reduced renwick shoe shoot slightly smell stop string tease tetsu thin very wand washy weed wishy
