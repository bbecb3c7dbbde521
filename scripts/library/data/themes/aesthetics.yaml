patterns:
  any: ~ Study, ~ Edit, ~ Print, ~ Studio, ~ Poster, ~ Pattern, ~ Touch, ~ Room, ~ Mix, ~ Notes,
    ~ Moodboard, ~ Lookbook, ~ Collage, ~ Motif, ~ Accents, ~ Details, ~ Corner, ~ Cover, ~ Label,
    ~ Layers, ~ Postcard, ~ Sketchbook, ~ Storefront, ~ Textile, ~ Tiles, ~ Wardrobe, Simply ~, ~ *
  light: ~ Daylight, ~ Afternoon
  dark: ~ Evening, ~ Nocturne
  vivid: ~ Statement, ~ Remix
themes:
  Boho:
    about: earthy warm interiors bohemian macrame eclectic pampas
    nouns: Rug Market Bride Nest
    Desert ~: terracotta mustard blush linen sage
    ~ Tapestry: rust peacock ochre oat wine
    ~ Rattan: camel clay cream dusty-rose olive
  Rustic:
    about: earthy cozy farmhouse country barn cabin lodge
    nouns: Barn Table Porch Charm
    ~ Timber: walnut tan brick bone army
    ~ Farmhouse: driftwood sage linen cognac charcoal
    ~ Tin: rust slate oat bark khaki
  Scandinavian:
    about: minimal calm interiors scandi nordic danish swedish sweden denmark
    nouns: Loft Chair Winter Birch
    ~ Home: chalk tan fog eucalyptus charcoal
    ~ Textiles: dusty-blue blush porcelain mustard storm
    ~ Cottage: brick snow denim oat spruce
  Industrial:
    about: serious neutral construction factory warehouse machine loft manufacturing mining
    nouns: Loft Beam Estate Works
    ~ Rust: graphite rust ash onyx pebble
    ~ Safety: gunmetal sunflower silver black pewter
    ~ Brick: smoke brick greige charcoal copper
  Gothic:
    about: dark mysterious moody goth emo macabre raven
    nouns: Novel Arch Lace Romance
    ~ Roses: oxblood black crimson graphite silver
    ~ Chapel: aubergine onyx heather smoke plum
    ~ Manor: wine ink bone hunter pewter
  Grunge:
    about: moody muted dirty distressed gritty decay
    nouns: Flannel Garage Tape Boots
    ~ Band: army maroon charcoal khaki smoke
    ~ Wall: olive rust onyx stone umber
    ~ Denim: storm mustard espresso greige oxblood
  Punk:
    about: bold energetic entertainment rebel zine anarchy riot edgy
    nouns: Zine Jacket Anthem Flyer
    ~ Single: hot-pink black neon-yellow white graphite
    ~ Tartan: red onyx sunflower silver cobalt
    ~ Hair: acid-green purple black fuchsia platinum
  Preppy:
    about: fashion varsity collegiate ivy
    nouns: Blazer Stripes Club
    ~ Weekend: navy kelly pink white sky
    ~ Tie: navy cranberry cream forest camel
    ~ Summer: salmon baby-blue butter sapphire ivory
  Nautical:
    about: cool travel sailor sailing marine maritime yacht anchor boat lighthouse
    nouns: Flags Knot Chart Stripe
    ~ Stripes: navy red white sand denim
    ~ Brass: prussian gold ivory chambray powder
    ~ Signals: sapphire sunflower snow scarlet sky
  Cottagecore:
    about: nostalgic natural romantic cottage pastoral prairie shabby
    nouns: Apron Picnic Garden
    ~ Kitchen: sage cream dusty-rose honey mocha
    ~ Berries: rosewood moss blush parchment fern
    ~ Quilt: straw dusty-blue ivory matcha clay
  Academia:
    about: vintage moody education scholarly library books book study literature bookstore publishing wisdom
    nouns: Tweed Library Essay
    Dark ~: espresso oxblood hazel hunter parchment
    Light ~: oat camel ivory taupe sepia
    Old ~: umber navy brass bone maroon
  Vaporwave:
    about: dreamy retro aesthetic lofi mall
    nouns: Plaza Statue Tape
    ~ Mall: bubblegum aqua wisteria butter orchid
    ~ Horizon: hot-pink cyan violet cotton-candy indigo
    ~ Pool: neon-mint pink periwinkle lilac iris
  Synthwave:
    about: neon retro dark outrun retrowave synth
    nouns: Drive Grid Highway
    ~ Sunset: neon-pink nightshade mango purple coral
    ~ Skyline: neon-purple neon-cyan midnight fuchsia indigo
    ~ Chrome: hot-pink electric-blue black periwinkle grape
  Cyberpunk:
    about: neon dark tech cyber hacker dystopia glitch
    nouns: City Alley Rain
    ~ Streets: neon-yellow neon-cyan black neon-red petrol
    ~ Signs: neon-pink midnight neon-cyan grape electric-blue
    ~ Terminal: neon-green black emerald gunmetal neon-mint
  Steampunk:
    about: vintage moody clockwork gears airship
    nouns: Airship Goggles Engine
    ~ Gears: brass copper espresso parchment walnut
    ~ Patina: verdigris bronze charcoal cognac oat
    ~ Parlor: mahogany gold gunmetal tan onyx
  Futuristic:
    about: modern tech cool future scifi robot android
    nouns: City Cockpit Lab
    ~ Console: neon-cyan midnight steel electric-blue frost
    ~ Shell: platinum neon-orange graphite white ash
    ~ Signal: violet neon-mint ink periwinkle silver
  Holographic:
    about: dreamy pastel iridescent hologram opal pearlescent shimmer bubble
    nouns: Foil Sticker Sheen
    ~ Film: lavender aqua cotton-candy butter periwinkle
    ~ Pearl: glacier lilac petal mint silver
    ~ Prism: orchid cyan bubblegum moonlight iris
  Psychedelic:
    about: vibrant playful trippy hippie groovy kaleidoscope chaos
    nouns: Swirl Poster Garden
    ~ Rock: magenta orange purple chartreuse yellow
    ~ Dream: neon-purple acid-green hot-pink cyan indigo
    ~ Flowers: tangerine fuchsia teal sunflower grape
  Glam:
    about: luxury beauty glamour glamorous glitter sparkle hollywood diva sparkly shiny
    nouns: Sequins Mirror Premiere
    Old Hollywood ~: gold crimson black champagne garnet
    ~ Vanity: rose-gold onyx blush gold pearl
    ~ Rock: fuchsia gold aubergine silver purple
  Royal:
    about: luxury jewel elegant regal king queen crown majestic palace royalty
    nouns: Court Robe Seal Banquet
    ~ Procession: purple gold grape ivory crimson
    ~ Standard: sapphire gold ruby midnight cream
    ~ Chamber: garnet brass pine champagne oxblood
  Urban:
    about: modern city street downtown metro skyline asphalt
    nouns: Grid Rooftop Commute Block
    ~ Concrete: graphite ash yellow onyx platinum
    ~ Brick: brick slate pebble charcoal tan
    ~ Lights: ink amber storm teal fog
  Coastal:
    about: calm light interiors coast seaside shore hamptons
    nouns: Cottage Path Porch Living
    ~ House: dusty-blue sand white duck-egg navy
    ~ Dunes: oat eucalyptus mist driftwood ivory
    ~ Village: verdigris salmon linen powder marine
  Western:
    about: earthy vintage cowboy rodeo ranch west southwest texas
    nouns: Saddle Boots Saloon Trail
    ~ Ranch: cognac sand denim chocolate cream
    ~ Blanket: rust turquoise wheat espresso brick
    Spaghetti ~: ochre maroon parchment sage bark
  Wabi-Sabi:
    about: calm neutral natural japandi imperfect handmade
    nouns: Bowl Wall Linen
    ~ Plaster: greige bone driftwood chalk bark
    ~ Teacup: lichen clay oat charcoal stone
    ~ Repair: graphite brass pebble linen juniper
  Rainbow:
    about: cheerful vibrant playful spectrum pride multicolor prism
    nouns: Arc Stripes Flag
    Full ~: red yellow azure kelly orange purple
    Gentle ~: melon butter baby-blue mint lavender pink
    Earthy ~: terracotta mustard teal matcha plum denim
    Candy ~: watermelon mango cyan lime violet lemon
  Kawaii:
    about: pastel playful kids chibi
    nouns: Stickers Bento Charm
    ~ Sweets: cotton-candy mint butter lavender white
    ~ Strawberry: pink strawberry petal sprout cocoa
    ~ Clouds: baby-blue ballet lilac ivory periwinkle
  Farmhouse:
    about: cozy neutral interiors homestead
    nouns: Kitchen Porch Table
    Modern ~: chalk charcoal tan greige sage
    ~ Quilt: cream brick denim wheat walnut
    French ~: linen dusty-blue driftwood ivory lichen
  City:
    about: modern serious metropolis skyline downtown subway chicago berlin seattle singapore
    nouns: Lights Blocks Commute
    ~ at Night: midnight amber iris gunmetal butter
    Glass ~: steel sky ink platinum marine
    ~ Crosswalk: graphite sunflower chalk ash brick
  Tartan:
    about: cozy vintage fashion plaid check
    nouns: Scarf Kilt Blanket
    Dress ~: cherry pine navy gold ivory
    Hunting ~: forest navy black denim mustard
    Weathered ~: camel maroon charcoal cream juniper
  Fantasy:
    about: mysterious dreamy enchanted legend quest
    nouns: Realm Quest Map
    High ~: emerald gold indigo amethyst parchment
    ~ Skies: wisteria peach teal butter grape
    Dark ~: aubergine brass hunter crimson onyx
