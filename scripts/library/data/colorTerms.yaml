# The pigments that read as a color inside a name, as in "Paris in Navy".
>
  white ivory cream beige sand tan khaki taupe silver pewter slate graphite charcoal black camel
  caramel chestnut mocha chocolate bronze copper sienna scarlet red crimson burgundy maroon blush
  rose dusty-rose pink hot-pink fuchsia magenta raspberry salmon coral peach apricot tangerine
  orange rust terracotta amber butter lemon yellow mustard ochre gold lime chartreuse pistachio
  emerald jade mint seafoam celadon sage fern moss olive pine aqua turquoise teal cyan baby-blue
  cornflower azure cerulean blue cobalt navy indigo denim dusty-blue periwinkle lavender lilac
  heather mauve orchid violet amethyst purple plum aubergine
