patterns:
  any: Postcard from ~, Weekend in ~, Letters from ~, Lost in ~, A Week in ~, Ticket to ~,
    Back to ~, Memories of ~, Greetings from ~, Map of ~, Made in ~, Sunday in ~, Streets of ~,
    Heart of ~, Lunch in ~, ~ Market, ~ Sketchbook, ~ Souvenir, ~ Doorway, ~ Diary, ~ Rooftops,
    ~ Stopover, ~ Snapshot, ~ Stroll, ~ Balcony, ~ Calling, ~ in *
  light: ~ Morning, ~ Daybreak
  dark: ~ by Night, ~ at Dusk
  vivid: ~ at Noon
themes:
  Paris:
    about: elegant romantic travel parisian french france
    nouns: Balcony Flea Atelier
    ~ Rooftops: slate bone blush fog ink
    ~ Bistro: burgundy brass cream onyx pine
    April in ~: ballet dusty-blue ivory gold navy
  Provence:
    about: calm natural travel french france
    nouns: Shutters Hills Linen
    ~ Fields: wisteria straw sage cream dusk
    ~ Farmhouse: chambray ochre linen terracotta olive
    ~ Tablecloth: sunflower denim ivory lavender moss
  London:
    about: serious travel british england english britain uk
    nouns: Bus Mews Calling
    Rainy ~: slate red fog navy chalk
    ~ Townhouse: brick onyx bone forest brass
    ~ Underground: cobalt scarlet platinum graphite white
  Tuscany:
    about: warm earthy travel tuscan italy italian rome
    nouns: Villa Hills Cypress
    Summer in ~: terracotta olive wheat ochre forest
    Old ~: sienna sand burgundy sage cream
    Harvest in ~: honey avocado clay powder umber
  Amalfi:
    about: cheerful fresh travel capri sicily riviera italy italian
    nouns: Terrace Coast Steps
    ~ Lemons: yellow cobalt white leaf sky
    ~ Cliffs: salmon lagoon vanilla apricot marine
    ~ Umbrellas: orange turquoise ivory sapphire primrose
  Venice:
    about: romantic vintage travel venetian gondola italy
    nouns: Canal Mask Bridge
    ~ Lagoon: verdigris clay champagne petrol dusty-rose
    Carnival in ~: garnet gold ink peacock ivory
    Fading ~: ochre brick duck-egg oat slate
  Santorini:
    about: fresh cool travel greece greek aegean
    nouns: Steps Terrace Harbor
    ~ Domes: cobalt white sky sapphire linen
    ~ in Bloom: blue fuchsia snow powder navy
    Sundown in ~: peach denim seashell mango marine
  Mediterranean:
    article: the
    about: warm fresh travel riviera spain spanish ibiza
    nouns: Coast Terrace Table
    ~ Village: cerulean terracotta ivory olive sand
    ~ Cove: turquoise marine vanilla ochre white
    ~ Lunch: sapphire sunflower tomato cream moss
  Lisbon:
    about: cheerful vintage travel portugal portuguese azulejo
    nouns: Hill Bakery Balcony
    ~ Tiles: cobalt porcelain powder honey navy
    ~ Tram: sunflower terracotta cream denim graphite
    ~ Facades: peony duck-egg primrose brick ivory
  Morocco:
    about: warm jewel travel moroccan marrakech marrakesh souk bazaar
    nouns: Souk Lantern Courtyard
    Spices of ~: terracotta marigold teal maroon sand
    Gardens of ~: ultramarine yellow emerald clay cream
    Carpets of ~: cranberry burnt-orange plum oat peacock
  Egypt:
    about: luxury warm travel egyptian pharaoh nile pyramid cairo ancient
    nouns: Temple Scarab Papyrus
    Treasures of ~: gold sapphire turquoise onyx rust
    Sands of ~: sand ochre parchment teal sienna
    Tombs of ~: brick wheat verdigris espresso mustard
  Istanbul:
    about: jewel travel turkish persian ottoman arabian arabic
    nouns: Bazaar Ferry Dome
    ~ Tiles: turquoise cobalt ivory tomato navy
    ~ Carpet: garnet navy ochre parchment brick
    ~ Lamps: amber peacock berry aubergine gold
  India:
    about: vibrant warm travel indian jaipur bollywood sari rajasthan
    nouns: Silk Palace Monsoon
    Colors of ~: marigold fuchsia peacock vermilion purple
    Palaces of ~: salmon terracotta cream gold teal
    Block Prints of ~: indigo brick mustard oat ivy
  Japan:
    about: calm minimal travel japanese kyoto kimono asian samurai
    nouns: Temple Garden Paper
    Shrines of ~: vermilion onyx ivory gold spruce
    Spring in ~: ballet matcha chalk rosewood charcoal
    Indigo ~: navy linen chambray cherry tan
  Tokyo:
    about: neon modern travel harajuku shibuya anime manga japanese seoul
    nouns: Crossing Arcade Metro
    ~ Signs: neon-pink midnight cyan violet yellow
    ~ Fashion: bubblegum aqua lemon lavender onyx
    ~ Commute: red platinum ink white steel
  China:
    about: bold luxury travel chinese beijing shanghai dynasty asian
    nouns: Silk Lantern Teahouse
    Imperial ~: red gold onyx jade garnet
    Blue and White ~: cobalt porcelain powder navy cornflower
    Mountains of ~: celadon graphite parchment juniper vermilion
  Bali:
    about: natural travel wellness indonesia thailand thai vietnam
    nouns: Temple Villa Surf
    ~ Terraces: leaf pear pine toffee cream
    ~ Offerings: marigold magenta jade vanilla walnut
    ~ Shore: lagoon sand charcoal coral seafoam
  Hawaii:
    about: cheerful vibrant travel hawaiian aloha hibiscus maui luau
    nouns: Surf Lei Shirt
    Flowers of ~: hot-pink mango emerald turquoise cream
    Waves of ~: lagoon marine vanilla coral aqua
    Old ~: tomato teal wheat fern espresso
  Caribbean:
    article: the
    about: vibrant fresh travel bahamas jamaica reggae cruise
    nouns: Cove Porch Rhythm
    ~ Shallows: turquoise aqua ivory cerulean peach
    ~ Houses: flamingo yellow lagoon lime white
    ~ Sound System: kelly sunflower red onyx cream
  Havana:
    about: retro warm travel cuba cuban salsa
    nouns: Balcony Taxi Seawall
    Old ~: verdigris salmon honey cream mahogany
    ~ Cars: turquoise cherry primrose pink petrol
    ~ Courtyard: ochre ivy cognac parchment chambray
  Mexico:
    about: vibrant warm travel mexican fiesta oaxaca latin aztec
    nouns: Fiesta Plaza Cantina
    Walls of ~: fuchsia marigold cobalt jade orange
    Clay of ~: terracotta turquoise cream leaf maroon
    Blankets of ~: scarlet lagoon yellow purple lime
  Brazil:
    about: energetic vibrant travel rio brazilian samba
    nouns: Samba Beach Parade
    Cheering for ~: kelly yellow cobalt white holly
    Hillsides of ~: tangerine turquoise hot-pink lime indigo
    Coast of ~: emerald sand azure mango onyx
  Peru:
    about: warm earthy travel andes peruvian inca alpaca
    nouns: Loom Trail Highlands
    Weavers of ~: raspberry amber teal espresso oat
    Ruins of ~: moss stone mist umber fern
    Painted Hills of ~: brick mustard verdigris mauve sand
  Miami:
    about: playful retro travel florida
    nouns: Pool Drive Motel
    ~ Pastels: pink aqua butter white turquoise
    ~ Neon: hot-pink neon-cyan indigo tangerine violet
    ~ Palms: flamingo jade peach petrol ivory
  California:
    about: warm cheerful travel malibu surf surfing cali angeles
    nouns: Surf Highway Bungalow
    ~ Coast: mango cerulean sand coral glacier
    ~ Hills: wheat sage tangerine powder sienna
    ~ Poolside: aqua salmon cream mustard fern
  New York:
    about: bold modern travel nyc manhattan brooklyn city
    nouns: Minute Loft Subway
    ~ Taxi: sunflower onyx ash chalk storm
    ~ Brownstone: brick walnut bone ivy charcoal
    ~ Skyline: steel navy honey fog midnight
  Iceland:
    about: cool moody travel icelandic norway fjord nordic alaska
    nouns: Fjord Wool Lagoon
    Black Sands of ~: charcoal glacier pewter snow petrol
    Mosses of ~: moss graphite mist pear slate
    Hot Springs of ~: duck-egg verdigris porcelain rust gunmetal
  Scotland:
    about: moody natural travel scottish highland highlands tartan plaid
    nouns: Glen Loch Tweed
    Moors of ~: heather moss fog plum hazel
    Tartans of ~: pine navy crimson mustard bone
    Lochs of ~: storm cognac lichen spruce mist
  Ireland:
    about: natural fresh travel irish celtic dublin
    nouns: Cliffs Cottage Pub
    Fields of ~: leaf apple forest mist stone
    Pubs of ~: holly gold espresso cream maroon
    Coast of ~: emerald slate oat petrol pistachio
  Australia:
    about: warm earthy travel outback australian sydney aussie koala kangaroo
    nouns: Outback Bush Surf
    Red Heart of ~: rust ochre sky mahogany sand
    Gum Trees of ~: eucalyptus sunflower bone clay army
    Beaches of ~: lagoon wheat white marine coral
  Italy:
    about: warm travel italian rome roman milan naples
    nouns: Piazza Trattoria Villa
    Old ~: terracotta ochre olive cream umber
    ~ at the Table: tomato holly ivory wheat wine
    Coast of ~: cerulean lemon salmon chalk ivy
  Spain:
    about: warm bold travel spanish barcelona seville madrid andalusia
    nouns: Plaza Tiles Siesta
    Southern ~: red sunflower onyx cream sienna
    Mosaics of ~: cobalt tangerine turquoise ivory mustard
    Plains of ~: ochre olive chalk brick sky
  Greece:
    about: fresh cool travel greek athens mykonos crete
    nouns: Harbor Taverna Ferry
    Islands of ~: cobalt white sky sand magenta
    Ancient ~: terracotta onyx bone ochre olive
    Olive Groves of ~: olive cerulean chalk straw marine
  Norway:
    about: cool natural travel norwegian oslo finland lapland
    nouns: Fjord Cabin Harbor
    Fishing Villages of ~: brick marine snow mustard slate
    Fjords of ~: petrol fern fog slate frost
    Polar ~: navy spearmint ice iris snow
  Amsterdam:
    about: vintage travel netherlands dutch holland
    nouns: Canal Bicycle Gables
    Canals of ~: brick spruce cream charcoal dusty-blue
    ~ in Bloom: orange flamingo leaf ivory navy
    Tiles of ~: sapphire porcelain powder ochre umber
  Korea:
    about: calm modern travel korean seoul hanbok
    nouns: Palace Lantern Teahouse
    Palaces of ~: jade brick cobalt honey ivory
    Silks of ~: peony celadon butter indigo pearl
    Neon ~: hot-pink iris aqua midnight white
  Kenya:
    about: warm earthy travel africa african nairobi
    nouns: Plains Beadwork Sunrise
    Beads of ~: red cobalt marigold onyx ivory
    Grasslands of ~: ochre olive sienna wheat espresso
    Coast of ~: turquoise sand mahogany chalk coral
  Alaska:
    about: cool natural travel canada canadian yukon
    nouns: Cabin Trail Inlet
    Wild ~: spruce glacier slate snow walnut
    Tundra of ~: rust mustard steel pine mist
    ~ in Midwinter: prussian ice peach chambray white
  Dubai:
    about: luxury warm travel emirates gulf arabia
    nouns: Marina Skyline Creek
    Towers of ~: gold marine ivory sky midnight
    Dunes of ~: sand turquoise copper cream sepia
    Old ~: amber burgundy parchment teal espresso
