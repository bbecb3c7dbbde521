patterns:
  any: ~ Harvest, ~ Stand, ~ Crate, ~ Basket, ~ Sorbet, ~ Market, ~ Stall, ~ Slice, ~ Tart, ~ Bowl,
    ~ Label, ~ Sticker, ~ Print, ~ Study, ~ Still Life, ~ Pickers, ~ Parfait, ~ Spritz, ~ Sampler,
    ~ Platter, ~ Recipe, ~ Sketch, Ripe ~, Sweet ~, Homegrown ~, Hint of ~, Taste of ~, Painted ~
  light: ~ Mousse, ~ Fizz
  dark: ~ Jam, ~ Preserve
  vivid: ~ Punch, ~ Crush
themes:
  Fruit:
    about: cheerful vibrant food fruity fruits juice juicy smoothie
    nouns: Bowl Punch Cup
    Fresh-Cut ~: strawberry mango lime tangerine berry
    Stone ~: peach plum apricot cherry cream
    Tropical ~ Plate: marigold hot-pink apple butter persimmon
  Citrus:
    about: fresh cheerful vibrant food grapefruit tangerine zest clementine
    nouns: Grove Peel Twist
    Sliced ~: tangerine lemon lime ivory orange
    Pink ~: coral mango seashell yellow watermelon
    ~ Tree: marigold leaf butter orange forest
  Lemon:
    about: fresh cheerful food lemonade lemons sour
    nouns: Grove Peel Drizzle
    Squeezed ~: lemon butter yellow white apple
    ~ Branch: yellow leaf ivory ivy primrose
    ~ on Blue Tiles: lemon cobalt snow sky sunflower
  Lime:
    about: fresh energetic food limes mojito kiwi margarita
    nouns: Wedge Twist Cooler
    Zesty ~: lime sprout leaf chartreuse ivory
    ~ Pie: pear cream apple tan pistachio
    ~ after Dark: chartreuse charcoal kelly white pine
  Strawberry:
    about: cheerful romantic food strawberries
    nouns: Patch Fields Tart
    Just-Picked ~: strawberry leaf ballet cherry ivory
    ~ Shake: pink petal watermelon cream rose
    Dipped ~: red chocolate blush vanilla garnet
  Cherry:
    about: bold romantic food cherries pomegranate cranberry
    nouns: Orchard Pie Stone
    ~ Bowl: cherry oxblood ballet red fern
    Dark ~: garnet wine rose espresso cream
    ~ Sundae: red pink ivory aqua crimson
  Berry:
    about: jewel food berries raspberry blackberry jam
    nouns: Patch Crumble Bramble
    Mixed ~ Bowl: raspberry indigo berry pink aubergine
    ~ Yogurt: mulberry ballet orchid pearl wine
    Hedgerow ~: plum cranberry fern nightshade rose
  Blueberry:
    about: cool food blueberries
    nouns: Hill Pancakes Patch
    Wild ~: indigo cornflower periwinkle midnight moonlight
    Baked ~: dusk wheat navy cream amethyst
    ~ Bush: denim sage indigo powder ivy
  Peach:
    about: warm pastel food peachy peaches apricot nectarine
    nouns: Orchard Cobbler Tea
    Sun-Warmed ~: peach coral seashell apricot salmon
    ~ Tree: melon sage cream terracotta fern
    ~ on a Blue Plate: peach duck-egg ivory salmon teal
  Watermelon:
    about: playful fresh food melon
    nouns: Wedge Rind Seeds
    Cold ~: watermelon kelly dew pink onyx
    ~ Ice: flamingo mint petal spearmint strawberry
    Striped ~: strawberry holly sprout apple ivory
  Mango:
    about: warm vibrant food papaya passionfruit
    nouns: Lassi Tree Salsa
    Juicy ~: mango persimmon yellow apple tangerine
    ~ and Rice: marigold ivory leaf butter orange
    Chili ~: mango scarlet lime maroon vanilla
  Pineapple:
    about: cheerful food banana coconut colada
    nouns: Crown Punch Ring
    Whole ~: sunflower leaf butter toffee pine
    Poolside ~: yellow turquoise flamingo ivory jade
    ~ and Coconut: primrose walnut white matcha honey
  Apple:
    about: fresh food apples cider pear orchard
    nouns: Orchard Press Peel
    Crunchy ~: red apple cream garnet leaf
    Sour Green ~: apple sprout ivory lime ivy
    Baked ~ Pie: caramel brick vanilla pear chestnut
  Grape:
    about: jewel food grapes
    nouns: Vine Harvest Arbor
    Black ~: grape amethyst aubergine lilac purple
    ~ Bunch: plum pear wisteria moss cream
    ~ Gum: violet orchid lavender indigo petal
  Plum:
    about: moody elegant food fig figs damson eggplant aubergine
    nouns: Tree Pudding Wine
    Dark ~: plum aubergine mauve mulberry thistle
    Halved ~: wine honey berry cream dusk
    ~ and Fig: mulberry sage rosewood linen aubergine
  Avocado:
    about: natural fresh food guacamole
    nouns: Toast Grove Stone
    Halved ~: avocado sprout forest chestnut pear
    ~ Brunch: matcha cream tomato army wheat
    ~ on Pink: fern blush pistachio hunter ivory
  Pumpkin:
    about: cozy warm food squash gourd carrot
    nouns: Patch Soup Lantern
    Prize ~: pumpkin moss amber cream bark
    Spiced ~ Pie: burnt-orange vanilla cinnamon ginger chocolate
    Heirloom ~: apricot eucalyptus linen rust juniper
  Raspberry:
    about: romantic bold food raspberries rhubarb lychee
    nouns: Cane Coulis Swirl
    Just-Picked ~: raspberry pink wine fern petal
    ~ and Chocolate: raspberry chocolate cream rose berry
    ~ Cooler: strawberry ballet lemon magenta ivory
  Apricot:
    about: warm cheerful food apricots cantaloupe
    nouns: Orchard Glaze Stone
    Sun-Ripened ~: apricot persimmon cream mango sienna
    ~ Branch: apricot sage ivory melon walnut
    ~ on Linen: apricot dusty-blue linen ginger navy
  Banana:
    about: cheerful playful food bananas plantain
    nouns: Bunch Peel Grove
    ~ in the Leaves: yellow leaf butter forest pear
    ~ Sundae: primrose chocolate pink cream cherry
    Baked ~ Loaf: straw toffee vanilla walnut honey
  Coconut:
    about: natural light food coconuts
    nouns: Palm Husk Shell
    Cracked ~: ivory walnut tan white bark
    ~ on the Beach: cream turquoise mocha leaf sand
    Young ~: chalk pear fern oat sepia
  Grapefruit:
    about: fresh cheerful food pomelo guava
    nouns: Half Peel Segment
    Halved ~: coral mango seashell watermelon peach
    ~ and Rosemary: salmon juniper cream tomato celadon
    ~ Soda: flamingo butter aqua ivory persimmon
  Pomegranate:
    about: jewel bold food grenadine
    nouns: Seeds Tree Syrup
    Split ~: ruby oxblood blush cherry cream
    ~ Branch: cranberry olive gold parchment wine
    ~ on Blue Tiles: crimson peacock ivory coral navy
  Kiwi:
    about: fresh natural food kiwifruit gooseberry
    nouns: Vine Seeds Half
    Halved ~: lime sepia cream leaf onyx
    ~ and Strawberry: apple strawberry sprout petal ivy
    Sun-Gold ~: citron hazel butter avocado walnut
  Cranberry:
    about: cozy bold food cranberries currant lingonberry
    nouns: Bog Relish Garland
    Sugared ~: cranberry snow pine rose garnet
    ~ and Orange Peel: cranberry tangerine cream oxblood cinnamon
    ~ Marsh: ruby denim straw wine moss
  Blackberry:
    about: moody jewel food blackberries mulberry elderberry
    nouns: Bramble Hedge Crumble
    Late ~: aubergine berry nightshade mauve fern
    ~ Fool: plum thistle cream mulberry ink
    ~ and Sage: wine sage linen dusk hunter
