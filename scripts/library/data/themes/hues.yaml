patterns:
  any: Study in ~, ~ Notes, ~ Room, ~ Ribbon, ~ Door, ~ Thread, ~ Sketch, ~ Harmony, ~ Accent,
    ~ Canvas, ~ Stripes, ~ Tiles, ~ Layers, ~ Coat, ~ Wallpaper, ~ Notebook, ~ Poster, ~ Vase,
    ~ Brushwork, ~ Glaze, ~ Collage, ~ Cushions, Ode to ~, Dressed in ~, Variations on ~,
    Composition in ~, ~ Meets *, ~ and *, ~ with *
  light: Hint of ~, ~ Wash
  dark: ~ after Hours
  vivid: ~ Statement
themes:
  Red:
    about: bold warm reds scarlet crimson
    Shades of ~: red garnet salmon crimson oxblood
    ~ Letter Day: scarlet ivory onyx cherry pebble
    ~ Brick Lane: brick tomato cream maroon tan
    Seeing ~: cherry poppy blush wine navy
  Orange:
    about: warm energetic oranges tangerine
    Shades of ~: orange apricot rust tangerine cream
    ~ against Blue: orange navy peach cerulean ivory
    ~ Marmalade Jar: pumpkin mango chestnut vanilla persimmon
  Yellow:
    about: cheerful warm yellows canary
    Shades of ~: yellow butter mustard primrose ochre
    ~ Raincoat: sunflower graphite butter silver white
    ~ Kitchen: primrose marigold ivory sky honey
  Green:
    about: natural fresh greens verdant envy
    Shades of ~: leaf sprout forest apple holly
    Cool ~ Shade: jade mint pine emerald dew
    ~ Fingers: fern pistachio cream ivy tan
    Going ~: kelly lime hunter white spearmint
  Blue:
    about: cool calm blues azure cobalt
    Shades of ~: blue baby-blue navy azure ice
    Faded ~ Shirt: denim powder prussian chambray snow
    Out of the ~ Sky: cobalt sky white sapphire sunflower
    ~ Harbor: cerulean marine glacier sand midnight
  Purple:
    about: mysterious dreamy purples violet
    Shades of ~: purple lavender nightshade violet moonlight
    ~ Prose: amethyst plum lilac orchid aubergine
    ~ Crocus: violet wisteria marigold grape ivory
  Pink:
    about: romantic playful pinks fuchsia magenta
    Shades of ~: pink hot-pink petal flamingo raspberry
    Powder ~ Puff: ballet peony seashell rose rosewood
    ~ Palms: pink pine petal watermelon jade
    Think ~ Thoughts: bubblegum fuchsia peach berry cotton-candy
  Brown:
    about: earthy cozy browns sepia chestnut
    Shades of ~: mocha tan chocolate toffee linen
    ~ Corduroy: chestnut caramel espresso oat olive
    ~ Shoes, Blue Suit: walnut powder camel navy cream
  Black:
    about: dark serious ebony onyx charcoal
    Shades of ~: black graphite charcoal smoke silver
    ~ and White: black white ash onyx platinum
    Little ~ Dress: onyx champagne black taupe cherry
  White:
    about: light minimal whites ivory innocence purity
    Shades of ~: white linen platinum ivory greige
    ~ Sails: snow ice fog white steel
    ~ Gallery Walls: chalk bone white tan charcoal
  Gray:
    about: neutral serious grays ash
    Scale of ~: ash graphite platinum pewter onyx
    Warm ~ Flannel: stone pebble smoke chalk driftwood
    ~ Pigeon: pewter fog gunmetal blush porcelain
  Beige:
    about: neutral calm tan taupe khaki camel ecru sand
    Shades of ~: beige linen tan oat taupe
    ~ Trench Coat: sand camel ivory onyx khaki
    ~ Apartment: bone latte chalk sage mocha
  Teal:
    about: cool calm petrol
    Shades of ~: teal seafoam petrol verdigris frost
    ~ and Orange: teal tangerine petrol cream rust
    ~ Armchair: peacock mustard blush teal ivory
  Turquoise:
    about: fresh cool aqua cyan aquamarine
    Shades of ~: turquoise glacier teal aqua petrol
    ~ Beads: turquoise coral cream chestnut lagoon
    ~ Pool: aqua white lagoon lemon navy
  Navy:
    about: serious cool elegant
    Shades of ~: navy denim midnight dusty-blue frost
    ~ and Blush Stripes: navy blush ivory dusty-rose steel
    ~ Peacoat: navy mustard chalk cognac slate
  Mint:
    about: fresh pastel minty peppermint spearmint seafoam
    Shades of ~: mint spearmint dew jade pine
    ~ and Coral Tiles: mint coral ivory seafoam peach
    ~ Chip: seafoam chocolate cream verdigris mocha
  Sage:
    about: calm natural muted
    Shades of ~: sage celadon juniper chalk spruce
    ~ and Clay Pots: sage clay linen moss beige
    ~ Bouquet: sage blush ivory eucalyptus dusty-rose
  Olive:
    about: earthy natural army military camouflage camo
    Shades of ~: olive lichen army khaki parchment
    ~ Fatigues: army khaki bark moss onyx
    ~ Harvest: avocado aubergine straw olive terracotta
  Coral:
    about: warm cheerful salmon
    Shades of ~: coral peach tomato salmon seashell
    ~ and Deep Water: coral navy seashell teal melon
    ~ Sundress: coral mint cream honey watermelon
  Burgundy:
    about: elegant moody maroon oxblood
    Shades of ~: burgundy rosewood oxblood blush cranberry
    ~ Library: burgundy gold navy cream garnet
    ~ Scarf: maroon camel linen spruce charcoal
  Mustard:
    about: warm retro ochre
    Shades of ~: mustard straw bronze honey umber
    ~ Cardigan: mustard navy linen slate ochre
    ~ Sofa: mustard dusty-rose spruce cream rust
  Blush:
    about: romantic light beauty nude
    Shades of ~: blush dusty-rose seashell rose-gold rosewood
    ~ and Gray Wool: blush ash pearl graphite peony
    First ~ of Day: ballet champagne ivory sage mauve
  Mauve:
    about: muted romantic heather
    Shades of ~: mauve thistle mulberry heather aubergine
    ~ Decade: mauve sage pearl plum greige
    ~ Evening Sky: heather dusty-rose storm blush dusk
  Indigo:
    about: cool mysterious shibori periwinkle ultramarine
    Shades of ~: indigo periwinkle midnight iris moonlight
    ~ Vat: indigo denim linen navy powder
    ~ and Saffron: indigo marigold cream ultramarine terracotta
  Crimson:
    about: bold romantic scarlet carmine
    Shades of ~: crimson oxblood rose cherry blush
    ~ Banner: crimson gold ivory onyx garnet
    ~ Cloak: crimson slate platinum ink cherry
  Scarlet:
    about: bold energetic vermilion
    Shades of ~: scarlet garnet salmon red seashell
    ~ Uniform: scarlet navy ivory gold crimson
    ~ Lacquer: scarlet onyx bone maroon tomato
  Magenta:
    about: bold vibrant fuchsia cerise
    Shades of ~: magenta bubblegum wine fuchsia petal
    ~ Process Inks: fuchsia cyan yellow onyx white
    ~ Sari: magenta tangerine grape pink gold
  Violet:
    about: dreamy mysterious violets pansy
    Shades of ~: violet lavender indigo iris moonlight
    ~ Posy: amethyst fern primrose grape lilac
    ~ Skyline: violet flamingo nightshade periwinkle purple
  Lilac:
    about: pastel dreamy lilacs
    Shades of ~: lilac wisteria moonlight amethyst plum
    ~ Hedge: lilac sage ivory mauve juniper
    ~ Cardigan: lilac butter ballet periwinkle dusk
  Periwinkle:
    about: dreamy calm cornflower
    Shades of ~: periwinkle iris moonlight cornflower indigo
    ~ Teacups: periwinkle peach ivory lilac denim
    ~ Lawn: periwinkle pistachio snow fern iris
  Cobalt:
    about: bold cool ultramarine smalt
    Shades of ~: cobalt cornflower midnight blue ice
    ~ on Porcelain: cobalt porcelain powder navy sand
    ~ Courtyard: cobalt marigold chalk terracotta sapphire
  Aqua:
    about: fresh cool cyan aquamarine
    Shades of ~: aqua lagoon frost turquoise peacock
    ~ Lido: aqua flamingo ivory teal butter
    ~ Glassware: aqua seafoam marine snow cerulean
  Cream:
    about: light neutral ivory eggshell off white
    Shades of ~: cream sand ivory wheat hazel
    ~ Knitwear: cream latte blush mocha ivory
    ~ Shutters: cream sage tan chalk spruce
  Charcoal:
    about: dark serious graphite soot coal
    Shades of ~: charcoal pewter black smoke silver
    ~ Tailoring: charcoal camel chalk slate onyx
    ~ Embers: charcoal persimmon ash black pebble
  Slate:
    about: serious muted cool
    Shades of ~: slate fog gunmetal steel porcelain
    ~ Rooftops: slate copper mist ink oat
    ~ Quarry: slate lichen pebble spruce chalk
  Taupe:
    about: neutral calm greige
    Shades of ~: taupe bone umber greige chalk
    ~ Suede: taupe dusty-rose pearl cocoa latte
    ~ Townhouse: taupe dusty-blue linen charcoal pebble
  Amber:
    about: warm cozy topaz resin
    Shades of ~: amber cognac vanilla honey espresso
    ~ Bottles: amber pine cream toffee onyx
    ~ Streetlamps: amber navy butter rust storm
