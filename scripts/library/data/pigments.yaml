# The reference colors that themes are written in: a hue family, then pairs of an id and its HEX.
white: >
  white FFFFFF snow F7F9FB porcelain F0F3F2 chalk F5F3EE ivory FBF6E9 cream F8EDD3 linen F1E8DC
  pearl F3ECE8 seashell FCEAE2 frost E8F2F7 dew E9F4E6 moonlight ECE9F6
beige: >
  vanilla F6E7BF bone E6DDCC oat E3D3B8 parchment EBDDB9 champagne EFDDC2 sand DFC69C beige D9C5AB
  wheat E4C383 tan C9A47A khaki B3A47C latte C8A98B greige BDB3A5 taupe 9A8978 mushroom AA9B8F
gray: >
  platinum DEDFE1 mist DCE4E6 pebble CBC6BD fog C3CBD0 silver BEC1C6 stone 9E9A91 ash 9B9DA0
  pewter 7D8187 smoke 63666B graphite 45484D steel 7F92A5 slate 5C6B7A storm 47566A gunmetal 333F49
black: >
  charcoal 2E3135 onyx 1B1B1E black 0C0C0E ink 1A2233
brown: >
  camel BC8F5B caramel C0803D toffee A66B35 cinnamon 9E5429 cognac 8F4A22 chestnut 733C24
  walnut 5E412D mocha 80604A cocoa 6A463A chocolate 4A2A1C espresso 2F1D16 umber 5A4A36 bark 43352A
  mahogany 5A2219 sepia 7A5C3A bronze 93702F copper B8683C clay B97A5E sienna A34F2F hazel 9C7F52
  driftwood 85786B
red: >
  scarlet E62E24 red D6202B poppy EE4430 tomato E4533A cherry C1122F crimson A8122E ruby 981238
  cranberry 9C2437 garnet 741525 burgundy 651A30 oxblood 4A1016 wine 561B36 maroon 772329
  brick A63D2F vermilion E04A1F paprika BD3E1F strawberry EE3F5B neon-red FF2443
pink: >
  petal FDE8EE blush F3CBC6 ballet F9D3DD rose E4808F dusty-rose C99391 rosewood 9F5C60 pink F6A3BC
  bubblegum FB8CC0 flamingo F87C96 peony EC9CAE hot-pink FF3E96 fuchsia E0218A magenta BE1880
  raspberry C2255C rose-gold DCA593 cotton-candy FBC4E4 salmon F59580 watermelon F75C6E
  neon-pink FF2BB0
orange: >
  coral F8705C peach FBC4A0 apricot F8AE72 melon FBA386 tangerine FA8B2B orange F6761B
  pumpkin DF6E1E persimmon EC6234 burnt-orange C4571C rust A9461E terracotta C5684A amber E8981F
  marigold F7A81B mango FDB640 ginger CF8442 neon-orange FF6B12
yellow: >
  butter FBECA8 lemon FAE94F yellow FFD92B sunflower F9C419 primrose F8E27D honey E8B04A
  mustard D4A12A ochre C48A2C gold D2AB4B brass B0913F straw E6D38E citron D5D13F
  neon-yellow EDFB23
green: >
  lime A4D233 chartreuse C4DE2E pear C3CC5B pistachio BFD49A sprout D5EAAC apple 7FBB42 grass 56A03C
  leaf 3F8A3A fern 5B8448 kelly 1F9D4B emerald 0D7F58 jade 35A07C mint B8EBD0 spearmint 6FD0A4
  seafoam A0DAC9 celadon BAD1B9 sage 9DAE8F eucalyptus 7F9F90 lichen B9BE9C matcha 94A95B
  avocado 7C8A35 moss 62743A olive 726E33 army 4B5330 ivy 2F5F38 forest 21472F pine 17463C
  spruce 34584F hunter 0F3024 holly 17683B juniper 54756B acid-green B6F71E neon-green 43F53B
  neon-mint 2CF5B0
teal: >
  aqua 6EDCDC turquoise 27BDB8 teal 12808A lagoon 1AA3B0 peacock 0B6573 petrol 134855
  verdigris 56A396 glacier BFE5EA duck-egg B4D3CF cyan 1CC8EB neon-cyan 16F0F0
blue: >
  ice D5EAF6 powder B7D1E6 baby-blue A9D6F7 sky 7CC0EE cornflower 6F97E3 azure 2A94E4
  cerulean 1783BC blue 1F66DB cobalt 1746B4 ultramarine 2B33AE sapphire 153C85 navy 16294D
  midnight 0E1630 indigo 2F2F72 denim 41668F dusty-blue 8CA6BE chambray 6C8FB5 marine 0F5585
  prussian 0F3652 periwinkle A6B0EE electric-blue 2A52FF
purple: >
  lavender C3B1E6 lilac D8BBE5 wisteria A58BCF thistle DDCDE0 heather 9484A3 mauve B08A9B
  orchid C671CB violet 7C45D1 amethyst 8B55AE purple 63299B iris 5B52C4 grape 53286F plum 66305C
  aubergine 381C3C mulberry 84406B berry 8E2557 dusk 5D5680 nightshade 1F1238 neon-purple A62BFB
