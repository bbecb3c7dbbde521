patterns:
  any: ~ Air, ~ View, ~ Sketch, ~ Song, ~ Escape, ~ Journal, ~ Echo, ~ Panorama, ~ Postcard,
    ~ Study, ~ Vista, ~ Lookout, ~ Expedition, ~ Diary, ~ Map, ~ Scene, ~ Memories, ~ Weekend,
    ~ Hideaway, ~ Horizon, ~ Reverie, ~ Chronicle, ~ Snapshot, ~ Field Notes, ~ Wonders, Distant ~,
    Hidden ~, ~ in *
  light: ~ Morning, ~ Haze
  dark: ~ at Dusk, ~ Shadows, ~ at Nightfall
  vivid: ~ at Noon
themes:
  Ocean:
    about: cool calm travel sea marine waves pacific atlantic oceanic
    nouns: Swell Current Voyage Tide Crossing
    Wide Open ~: cerulean prussian aqua marine glacier
    ~ Shallows: turquoise teal seafoam petrol ivory
    ~ Floor: marine midnight lagoon peacock powder
    ~ and Shore: lagoon navy sand sky frost
  Sea:
    about: cool calm ocean wave waves tide seascape
    nouns: Voyage Shanty Swell Cove
    Glassy ~: seafoam verdigris frost duck-egg peacock
    Northern ~: petrol steel mist teal ink
    Sparkling ~: azure aqua sapphire white lagoon
  Beach:
    about: cheerful travel seaside sand shore surf sandy seashell
    nouns: Towel Hut Day Umbrella Walk
    Barefoot ~: sand turquoise cream sky teal
    ~ Holiday: aqua coral vanilla lagoon apricot
    Empty ~: oat duck-egg ivory dusty-blue driftwood
    Surf ~: cerulean wheat glacier mango marine
  Forest:
    about: natural earthy environment woods woodland trees tree evergreen oregon
    nouns: Trail Canopy Clearing Walk Cabin
    Old-Growth ~: forest fern hunter lichen walnut
    Mossy ~ Floor: moss bark matcha ivy tan
    ~ in Fog: spruce eucalyptus mist pine sage
    Sunlit ~: leaf pear forest straw umber
  Nature:
    about: natural fresh environment outdoors landscape wilderness earth
    nouns: Walk Trail Reserve Notes
    Back to ~: fern walnut pistachio cream forest
    ~ Wide Open: grass sky sand ivy ice
    ~ Up Close: moss ochre sage bark oat
  Jungle:
    about: natural bold rainforest amazon lush vines snake monkey
    nouns: Canopy Vines River Trek
    Thick ~: holly lime hunter grass pine
    ~ Birds: emerald mango scarlet forest apple
    ~ Temple: moss jade umber pear hunter
  Tropical:
    about: vibrant cheerful travel tropics paradise exotic palm tiki
    nouns: Punch Garden Parrot Breeze
    ~ Paradise: turquoise hot-pink mango kelly coral
    ~ Leaves: emerald flamingo lime pine seashell
    ~ Cocktail: tangerine lagoon yellow watermelon teal
  Island:
    about: fresh travel isle lagoon atoll maldives
    nouns: Hopping Time Ferry Cove
    ~ Lagoon: aqua lagoon ivory sand peacock
    ~ Palms: jade vanilla turquoise ivy toffee
    ~ Sundown: coral teal peach prussian mango
  Desert:
    about: warm earthy dune dunes sahara arid mojave drought nevada
    nouns: Road Mirage Bloom Wind Camp
    ~ Dunes: sand terracotta camel cream sienna
    ~ Scrub: clay sage oat ochre umber
    Painted ~ Sky: apricot rosewood terracotta dusk champagne
    ~ Spring: ginger verdigris wheat rust linen
  Canyon:
    about: warm earthy mesa arizona sandstone sedona utah
    nouns: Wall Trail Rim
    Red Rock ~: rust apricot sienna mahogany sand
    Slot ~: persimmon mulberry peach aubergine copper
    ~ River: terracotta teal tan chestnut powder
  Mountain:
    about: cool natural travel mountains alpine peak alps summit switzerland austria colorado himalaya nepal
    nouns: Pass Ridge Hut Trail
    Distant ~: slate dusty-blue snow gunmetal fog
    ~ Pines: spruce stone powder pine chalk
    ~ Glow: dusk melon steel seashell navy
  Meadow:
    about: fresh natural field fields grass pasture prairie countryside
    nouns: Path Lark Grass
    ~ in June: apple primrose fern sprout sky
    Hay ~: straw matcha cream moss honey
    Flowering ~: pistachio wisteria butter grass peony
  Lake:
    about: calm cool pond lakeside loch reflection
    nouns: House Shore Dock
    Still ~: denim spruce powder mist navy
    Alpine ~: lagoon pine glacier stone peacock
    ~ Reeds: chambray khaki juniper bone petrol
  River:
    about: calm natural stream creek brook waterfall
    nouns: Bend Bank Delta
    ~ Stones: slate verdigris pebble driftwood mist
    ~ Rapids: teal glacier ivy white steel
    Slow ~: juniper hazel duck-egg army oat
  Water:
    about: cool fresh aquatic liquid splash pool swimming
    nouns: Ripple Drop Garden
    Running ~: sky cerulean ice aqua marine
    Pool ~ Ripples: aqua cyan frost lagoon white
    Dark ~: prussian teal powder midnight denim
  Reef:
    about: vibrant playful underwater snorkel aquarium fish diving octopus seahorse starfish
    nouns: Dive Fish Garden
    Living ~: coral turquoise peach marine aqua
    ~ Shoal: yellow azure orange sapphire glacier
    ~ Anemones: orchid lagoon salmon indigo seafoam
  Abyss:
    about: dark mysterious cool deep sea ocean depths trench bioluminescent jellyfish
    nouns: Dive Glow Current
    Silent ~: midnight petrol marine black teal
    Glowing ~: prussian neon-cyan midnight lagoon iris
    ~ Jellies: navy orchid peacock nightshade periwinkle
  Arctic:
    about: cool light polar glacier iceberg tundra antarctic
    nouns: Circle Fox Voyage
    ~ Floe: glacier snow cerulean ice prussian
    ~ Tundra: fog lichen frost slate driftwood
    ~ Twilight: periwinkle ballet ice denim navy
  Volcano:
    about: bold dark warm lava magma volcanic eruption
    nouns: Crater Flow Rim
    Erupting ~: vermilion black marigold garnet graphite
    Sleeping ~: charcoal rust ash onyx ginger
    ~ Glow: scarlet aubergine orange oxblood primrose
  Savanna:
    about: warm earthy travel safari savannah africa african serengeti kenya zoo zebra
    nouns: Grass Trek Herd
    ~ Plains: wheat olive ochre umber cream
    ~ Sundown: burnt-orange amber espresso maroon sand
    ~ Camp: khaki army bone cognac bark
  Swamp:
    about: moody earthy marsh bog bayou wetland goblin troll crocodile
    nouns: Reeds Water Lantern
    Cypress ~: army avocado hunter khaki bark
    ~ Mist: juniper lichen umber olive onyx
    ~ Fireflies: moss citron pine black hazel
  Garden:
    about: fresh natural gardening backyard greenhouse allotment landscaping
    nouns: Gate Path Party Shed
    Cottage ~ Border: fern peony sprout wisteria cream
    Kitchen ~: leaf tomato pistachio walnut primrose
    Walled ~: ivy terracotta sage linen rose
  Farm:
    about: natural earthy food agriculture barn rural orchard cow sheep pig
    nouns: Gate Stand Track
    Family ~: brick wheat fern ivory walnut
    ~ Fields: grass honey umber sky straw
    ~ Eggs: tan duck-egg cream toffee moss
  Cave:
    about: dark earthy cavern grotto underground prehistoric
    nouns: Mouth Pool Wall
    ~ Paintings: sienna ochre onyx beige umber
    Limestone ~: driftwood charcoal greige bark bone
    Hidden ~: gunmetal turquoise black slate peacock
  Vineyard:
    about: natural elegant hospitality winery vine napa
    nouns: Rows Terrace Cellar
    ~ Harvest: plum avocado straw wine moss
    ~ Lunch: burgundy sage cream ochre walnut
    Hillside ~: matcha mulberry oat army heather
  Lagoon:
    about: fresh calm travel cove bay
    nouns: Shallows Ripples Shore
    Clear ~: turquoise glacier teal ivory aqua
    Palm-Fringed ~: lagoon jade sand pine mint
    Moonlit ~: peacock midnight seafoam marine frost
  Underwater:
    about: cool mysterious undersea submarine scuba atlantis kelp seaweed
    nouns: Garden Cavern Current
    Sunlit ~ World: lagoon marine aqua navy glacier
    ~ Forest: teal moss petrol pear seafoam
    ~ Treasure: peacock coral prussian gold turquoise
  Glacier:
    about: cool light glacial iceberg fjord
    nouns: Crevasse Melt Tongue
    Calving ~: glacier cerulean snow sky prussian
    ~ and Moraine: ice slate white stone lagoon
    Inside the ~: aqua marine frost azure midnight
  Waterfall:
    about: fresh natural cascade falls rapids
    nouns: Spray Pool Gorge
    Jungle ~: turquoise ivy snow fern petrol
    ~ over Basalt: glacier gunmetal moss white steel
    ~ Rainbow: powder jade butter lilac teal
  Dune:
    about: warm neutral dunes sand sandy
    nouns: Ridge Ripples Grass
    Shifting ~: sand caramel cream clay sepia
    Seaside ~: oat lichen powder ivory driftwood
    ~ at Sundown: apricot sienna mauve champagne dusk
  Prairie:
    about: natural nostalgic plains grassland steppe wheat
    nouns: Grass Wind Homestead
    Open ~: wheat sky olive cream hazel
    ~ in Flower: straw mauve matcha sienna ivory
    ~ Thunderhead: ochre storm khaki fog army
  Woodland:
    about: natural cozy woods grove glade acorn birch willow
    nouns: Path Floor Clearing
    Ancient ~: moss bark lichen forest tan
    Bluebell ~: fern periwinkle sprout walnut iris
    ~ Toadstools: olive brick cream umber ochre
  Earth:
    about: earthy natural environment tones terra land world globe
    nouns: Pigments Strata Furrows
    Bare ~: sienna walnut ochre sand olive
    Living ~: moss umber tan denim bone
    ~ from Orbit: cerulean leaf wheat snow navy
