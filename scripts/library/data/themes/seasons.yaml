patterns:
  any: ~ Days, ~ Diary, ~ Sketchbook, Hello ~, ~ Memories, Signs of ~, ~ Air, One Day in ~, ~ Song,
    ~ Postcard, ~ Wardrobe, ~ Weekend, ~ Table, ~ Stroll, ~ Letters, ~ Journal, ~ Window, ~ Market,
    ~ Afternoon, ~ Almanac, ~ Landscape, ~ Playlist, ~ Getaway, Waiting for ~, Ode to ~, Heart of ~,
    ~ in *
  light: ~ Morning, Early ~
  dark: ~ Evening, ~ Shadows, End of ~
themes:
  Spring:
    about: fresh cheerful pastel springtime bloom april may renewal march
    nouns: Shoots Picnic Bouquet Awakening Showers
    ~ Blossom: pink sprout butter ballet apple
    ~ Meadow: apple primrose sprout baby-blue leaf ivory
    ~ Bulbs: lilac primrose pistachio peony fern
    ~ Garden: flamingo pistachio peach cream spearmint
  Summer:
    about: cheerful vibrant travel summertime vacation july august sunny
    nouns: Holiday Camp Splash Fair Solstice
    Endless ~: coral turquoise sunflower cream teal
    ~ Fruit: watermelon mango lime butter tangerine
    ~ by the Sea: sky yellow azure ivory coral
    High ~: tangerine hot-pink yellow aqua lagoon
  Autumn:
    about: cozy warm earthy fall autumnal foliage leaves october
    nouns: Walk Orchard Bonfire Equinox Trail
    Falling ~ Leaves: pumpkin maroon mustard rust chocolate
    ~ Woods: burnt-orange olive ochre oat bark
    ~ Hedgerow: rust burgundy honey army ginger
    Crisp ~: amber paprika cream chestnut petrol
  Fall:
    about: warm cozy earthy autumn harvest leaves september
    nouns: Festival Hayride Sweater Market Porch
    Peak ~ Foliage: paprika amber garnet pumpkin avocado
    ~ Flannel: rust spruce camel cream walnut
    ~ Fields: mustard terracotta wheat moss chestnut
  Winter:
    about: cool calm wintry cold january december frosty
    nouns: Walk Solstice Cabin Hush Wonderland
    Still ~: powder denim snow steel navy
    ~ Pines: spruce mist snow dusty-blue gunmetal
    ~ Ice: ice chambray frost baby-blue prussian
    ~ Berries: fog cranberry snow slate pine
  Harvest:
    about: warm earthy food crop hay grain abundance
    nouns: Table Basket Festival Supper Barn
    Gathered ~: wheat pumpkin ochre olive chestnut
    ~ Orchard: brick honey avocado cream walnut
    Last ~: mustard plum ginger parchment army
  September:
    about: nostalgic warm muted equinox
    nouns: Fields Sun Apples
    ~ Gold: honey moss straw terracotta umber
    ~ Skies: chambray wheat cream ochre juniper
    ~ Plums: mulberry mustard oat olive aubergine
  October:
    about: cozy moody earthy autumn fall
    nouns: Woods Moon Cider
    ~ Pumpkins: pumpkin bark amber parchment oxblood
    ~ Rain: rust slate ginger pebble gunmetal
    ~ Dusk: burnt-orange aubergine honey maroon olive
  November:
    about: moody muted earthy bare autumn
    nouns: Woods Fog Coat
    Bare ~: driftwood sienna greige bark bone
    ~ Drizzle: slate taupe fog umber charcoal
    ~ Bracken: cognac army khaki espresso stone
