patterns:
  any: ~ Study, ~ Edit, ~ Print, ~ Studio, ~ Poster, ~ Pattern, ~ Touch, ~ Room, ~ Mix, ~ Notes,
    ~ Moodboard, ~ Lookbook, ~ Collage, ~ Motif, ~ Accents, ~ Details, ~ Corner, ~ Cover, ~ Label,
    ~ Layers, ~ Postcard, ~ Sketchbook, ~ Storefront, ~ Textile, ~ Tiles, ~ Wardrobe, Simply ~, ~ *
  light: ~ Daylight, ~ Afternoon
  dark: ~ Evening, ~ Nocturne
  vivid: ~ Statement, ~ Remix
themes:
  Pastel:
    about: dreamy pastels pale soft powdery
    nouns: Chalks Parade Houses Skies Sweets
    ~ Rainbow: ballet mint butter baby-blue lavender peach
    ~ Sorbet: peach ballet vanilla seafoam melon
    ~ Clouds: lilac baby-blue petal periwinkle glacier
    ~ Garden: sprout blush cream duck-egg thistle
  Vibrant:
    about: energetic vivid saturated colorful colourful
    nouns: Market Mural City Life Threads
    ~ Spectrum: fuchsia sunflower azure orange violet
    ~ Tropics: turquoise poppy yellow kelly indigo
    ~ Bloom: hot-pink tangerine purple lime cyan
  Bright:
    about: vibrant cheerful brights brilliant radiant
    nouns: Idea Side Spark Future
    ~ and Early: yellow cyan coral white lime
    ~ Lights: hot-pink lemon azure tangerine spearmint
    ~ Kites: orange turquoise sunflower orchid blue
  Muted:
    about: calm dusty desaturated subdued faded understated dull matte
    nouns: Tones Landscape Canvas Voices Wool
    ~ Meadow: sage dusty-rose bone steel driftwood
    ~ Clay: clay eucalyptus oat mauve slate
    ~ Harbor: dusty-blue khaki pebble heather juniper
  Earthy:
    about: natural warm earth tones soil ground grounded mud dirt
    nouns: Tones Pottery Weave Roots Kitchen
    ~ Ground: terracotta olive sand walnut ochre
    ~ Hillside: moss camel bone umber sage
    ~ Pigments: sienna mustard oat bark clay
    ~ Riverbed: hazel juniper beige rust army
  Neutral:
    about: minimal calm interiors neutrals nude basic greige
    nouns: Ground Layers Wardrobe Base Tones
    Warm ~ Layers: beige taupe linen latte walnut
    ~ Stone: greige stone chalk pebble graphite
    ~ Tailoring: camel charcoal bone ivory driftwood
    Cool ~: fog pewter porcelain mushroom gunmetal
  Dark:
    about: moody mysterious darkness deep shadowy dim
    nouns: Matter Room Horse Waters Corners
    ~ Mode: ink gunmetal black slate storm
    ~ Velvet: aubergine oxblood onyx plum dusk
    ~ Woods: hunter petrol black spruce umber
    ~ Hours: midnight indigo wine nightshade steel
  Light:
    about: calm airy pale luminous delicate
    nouns: Breeze Touch Linen Wash Air
    ~ and Airy: ice linen white blush fog
    Morning ~ Wash: butter seashell ivory duck-egg beige
    ~ as a Feather: moonlight dew ballet snow powder
  Neon:
    about: energetic entertainment fluorescent electric glow rave highlighter laser
    nouns: Sign Nights Tubes Jungle Strip
    ~ Lights: neon-pink neon-cyan neon-yellow neon-purple neon-green
    ~ Alley: neon-pink neon-cyan nightshade neon-purple electric-blue
    ~ Markers: acid-green neon-orange neon-pink neon-yellow cyan
    ~ Buzz: neon-green black neon-purple neon-yellow neon-mint
  Jewel:
    about: luxury elegant jewels tones gem gems gemstone rich
    nouns: Box Tones Thief Case Velvet
    Crown ~ Tones: emerald ruby sapphire gold purple
    ~ Cabinet: peacock berry amber grape pine
    ~ Garden: magenta teal indigo mustard garnet
  Monochrome:
    about: minimal monochromatic grayscale greyscale tonal mono
    nouns: Film Portrait Steps Sketch City
    Classic ~: black ash white graphite platinum
    ~ Blueprint: denim powder navy frost chambray
    Warm ~: driftwood pebble bark chalk mushroom
    Cool ~: slate fog ink snow steel
  Minimal:
    about: modern neutral minimalist minimalism simple simplicity
    nouns: Lines Desk Grid Space Form
    ~ Gallery: chalk onyx pebble white stone
    ~ Accent: snow charcoal vermilion platinum ash
    ~ Home: linen greige graphite ivory sage
    ~ Interface: porcelain ink blue fog white
  Modern:
    about: tech contemporary sleek trendy stylish
    nouns: Loft Art Living Type Classic
    ~ Identity: ink coral porcelain teal fog
    ~ Apartment: charcoal mustard chalk steel pebble
    ~ Product: iris midnight spearmint snow periwinkle
    ~ Magazine: pine blush persimmon linen onyx
  Retro:
    about: nostalgic throwback oldschool funky kitsch
    nouns: Radio Motel Arcade Kitchen Roller
    ~ Stripes: burnt-orange teal mustard vanilla chocolate
    ~ Diner: tomato verdigris cream honey petrol
    ~ Sunset: persimmon marigold maroon parchment peacock
    ~ Lounge: avocado pumpkin wheat brick walnut
  Vintage:
    about: nostalgic muted antique old aged heirloom classic
    nouns: Postcard Label Map Trunk Market
    ~ Wallpaper: dusty-rose sage parchment rosewood umber
    ~ Travel: verdigris brick oat ochre gunmetal
    ~ Books: maroon tan spruce parchment sepia
    ~ China: dusty-blue cream khaki clay storm
  Luxury:
    about: elegant luxurious luxe premium opulent expensive upscale exclusive wealth fancy
    nouns: Suite Label Watch Lounge Boutique
    Black Tie ~: gold black ivory bronze charcoal
    ~ Hotel: pine gold champagne hunter emerald
    ~ Velvet: burgundy gold onyx champagne aubergine
    ~ Yacht: navy brass pearl midnight camel
  Natural:
    about: earthy environment organic raw undyed wholesome
    nouns: Fibers Habitat Dyes History Home
    ~ Materials: sage tan linen moss walnut
    ~ World: fern sand sky umber pistachio
    ~ Weave: oat hazel ivory lichen driftwood
  Gradient:
    about: modern ombre fade blend
    nouns: Mesh Wash Backdrop
    Sundown ~: coral mango magenta grape butter
    Tidal ~: turquoise mint cerulean sapphire midnight
    Orchid ~: violet pink orchid indigo petal
