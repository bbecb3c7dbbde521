patterns:
  any: ~ Poster, ~ Print, ~ Revival, ~ Pattern, ~ Interior, ~ Cover, ~ Study, ~ Wardrobe, ~ Gallery,
    ~ Textile, ~ Motif, ~ Archive, ~ Scrapbook, ~ Postcard, ~ Lettering, ~ Portrait, ~ Sketchbook,
    ~ Salon, ~ Detail, ~ Frame, ~ Border, ~ Exhibit, ~ Catalog, ~ Collection, ~ Echoes, ~ Homage,
    ~ in *
  light: ~ Afternoon
  dark: ~ Evening
  vivid: ~ Remix
themes:
  Art Deco:
    about: luxury elegant vintage gatsby twenties 1920s 20s thirties 1930s 30s
    nouns: Lobby Fan Cinema
    ~ Ballroom: gold black emerald champagne pine
    ~ Hotel: peacock blush brass ivory ink
    ~ Liner: navy gold cream copper midnight
  Art Nouveau:
    about: vintage natural elegant mucha jugendstil
    nouns: Lily Lamp Vine
    ~ Garden: sage ochre dusty-rose parchment olive
    ~ Glass: verdigris amber plum cream petrol
    ~ Muse: clay straw eucalyptus walnut peach
  Bauhaus:
    about: bold modern primary geometric modernist mondrian constructivist
    nouns: Circle Chair Workshop
    ~ Shapes: red sunflower cobalt onyx linen
    ~ Weaving: mustard brick denim bone charcoal
    ~ Type: vermilion black parchment ash marine
  Mid-Century:
    about: retro interiors midcentury atomic teak
    nouns: Sideboard Lamp Lounge
    ~ Modern: mustard teal burnt-orange cream walnut
    ~ Den: avocado toffee oat petrol tomato
    ~ Motel: verdigris salmon honey linen charcoal
  Fifties:
    about: retro nostalgic pastel 50s 1950s diner rockabilly jukebox
    nouns: Jukebox Milkshake Drive-In
    ~ Diner: red aqua ivory onyx pink
    ~ Kitchen: mint pink butter silver tomato
    ~ Convertible: turquoise cream coral powder graphite
  Sixties:
    about: retro playful 60s 1960s mod
    nouns: Scooter Miniskirt Daisy
    Swinging ~: orange hot-pink chartreuse ivory lagoon
    Mod ~: scarlet black white cobalt yellow
    ~ Flowers: marigold avocado flamingo cream teal
  Seventies:
    about: retro warm earthy 70s 1970s groovy funk
    nouns: Corduroy Van Vinyl
    ~ Stripes: burnt-orange mustard chocolate vanilla rust
    ~ Kitchen: avocado marigold pumpkin parchment walnut
    ~ Sunset: amber paprika peacock wheat maroon
  Eighties:
    about: retro neon energetic 80s 1980s aerobics memphis
    nouns: Mixtape Arcade Workout
    ~ Pop: hot-pink cyan yellow violet black
    ~ Leotard: turquoise fuchsia lemon purple tangerine
    ~ Bedroom: bubblegum aqua lavender primrose indigo
  Nineties:
    about: retro playful 90s 1990s windbreaker
    nouns: Sitcom Pager Sneakers
    ~ Windbreaker: teal purple fuchsia sunflower onyx
    ~ Cartoons: orange lime violet cyan white
    ~ Catalog: forest burgundy mustard denim oat
  Y2K:
    about: playful retro 2000s millennium
    nouns: Gloss Butterfly Flip-Phone
    ~ Pop: bubblegum baby-blue silver hot-pink lavender
    ~ Gadgets: cyan lime tangerine platinum blue
    ~ Chrome: periwinkle silver neon-pink frost onyx
  Victorian:
    about: vintage elegant moody edwardian parlor cameo
    nouns: Parlor Cameo Lace
    ~ Drawing Room: burgundy forest brass parchment espresso
    ~ Posy: mauve sage cream plum dusty-rose
    ~ Tiles: peacock maroon ochre bone ink
  Baroque:
    about: luxury dark ornate gilded opera
    nouns: Frame Ceiling Opera
    ~ Drama: garnet gold espresso bronze cream
    ~ Still Life: olive amber black maroon parchment
    ~ Palace: prussian brass champagne wine walnut
  Rococo:
    about: pastel romantic elegant versailles regency
    nouns: Salon Ribbon Swing
    ~ Pavilion: ballet powder gold ivory celadon
    ~ Garden: pistachio peony cream duck-egg brass
    ~ Porcelain: baby-blue champagne rose white wisteria
  Renaissance:
    about: vintage earthy fresco florence classical museum
    nouns: Portrait Chapel Robe
    ~ Fresco: terracotta chambray parchment ochre olive
    ~ Altarpiece: sapphire crimson gold umber cream
    ~ Sketchbook: sienna oat sepia ivory bark
  Medieval:
    about: vintage serious castle knight heraldry viking
    nouns: Banner Castle Feast
    ~ Manuscript: crimson sapphire gold parchment bark
    ~ Keep: stone maroon graphite moss bone
    ~ Tapestry: forest brick ochre navy oat
  Pop Art:
    about: bold vibrant playful comic comics cartoon superhero
    nouns: Dots Portrait Panel
    ~ Comic: yellow red azure black white
    ~ Icon: hot-pink lemon turquoise orange onyx
    ~ Screenprint: cyan fuchsia yellow ultramarine ivory
  Impressionist:
    about: dreamy natural impressionism monet painting painterly art
    nouns: Garden Haystack River
    ~ Lilies: eucalyptus periwinkle peony pistachio denim
    ~ Sunrise: dusty-blue coral duck-egg peach slate
    ~ Fields: straw cornflower matcha poppy cream
  Watercolor:
    about: dreamy light watercolour wash aquarelle paint
    nouns: Wash Sketch Bloom
    ~ Flowers: peony lilac celadon seashell apricot
    ~ Sea: sky seafoam periwinkle frost chambray
    ~ Hills: pistachio powder straw ivory heather
  Graffiti:
    about: bold vibrant energetic spray mural hiphop skate skateboard rap
    nouns: Wall Tag Alley
    Fresh ~: hot-pink lime cyan onyx yellow
    ~ Train: orange violet silver black turquoise
    ~ Underpass: scarlet smoke sunflower azure charcoal
  Disco:
    about: energetic retro entertainment nightclub club dance boogie
    nouns: Floor Fever Queen
    ~ Lights: fuchsia gold purple cyan nightshade
    Roller ~: tangerine hot-pink sunflower grape cream
    ~ Mirrors: silver violet neon-pink black periwinkle
  Noir:
    about: dark monochrome mysterious detective crime thriller forties 1940s 40s
    nouns: Alley Detective Blinds
    Classic Film ~: black smoke platinum charcoal ash
    ~ Lipstick: onyx cherry pewter chalk oxblood
    ~ Streetlamp: ink honey slate black pebble
  Woodblock:
    about: vintage muted ukiyo edo printmaking linocut
    nouns: Bridge Crane Mountain
    ~ Wave: prussian parchment chambray duck-egg tan
    ~ Actor: vermilion ink oat olive dusty-rose
    ~ Rain: denim straw juniper salmon cream
  Folk:
    about: warm nostalgic folklore traditional embroidery craft quilt
    nouns: Tale Song Dance
    ~ Embroidery: red navy cream leaf marigold
    Painted ~ Chest: teal brick mustard parchment espresso
    ~ Flowers: rose forest tomato vanilla denim
  Portrait:
    about: beauty neutral skin tones complexion foundation
    nouns: Sitting Session Studio
    Skin Tones for a ~: tan cocoa peach toffee espresso champagne
    ~ in Deep Tones: chestnut espresso clay cocoa camel
    ~ in Medium Tones: camel latte mocha clay champagne
    ~ in Fair Tones: peach seashell rose-gold latte clay
