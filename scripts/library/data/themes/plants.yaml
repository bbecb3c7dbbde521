patterns:
  any: ~ Study, ~ Bower, ~ Sketch, ~ Walk, ~ Print, ~ Lane, ~ Corner, ~ Path, ~ Terrace,
    ~ Courtyard, ~ Pattern, ~ Wallpaper, ~ Journal, ~ Notes, ~ Motif, ~ Arrangement, ~ Still Life,
    ~ Engraving, ~ Tapestry, ~ Windowsill, ~ Patch, ~ Cuttings, ~ Portrait, ~ Keepsake, ~ Vignette,
    ~ Embroidery, ~ in *
  light: ~ Morning, ~ in Daylight
  dark: ~ at Dusk, ~ in Shade
  vivid: ~ Show
themes:
  Floral:
    about: romantic beauty flower flowers bouquet florist bloom petals
    nouns: Dress Crown Market Wreath
    ~ Bouquet: peony fern raspberry cream apricot
    ~ Chintz: rose sage butter wisteria ivory
    ~ Still Life: berry hunter salmon honey blush
  Flower:
    about: cheerful romantic flowers floral blossom bloom petal
    nouns: Stall Bed Show Press
    ~ Market: flamingo sunflower leaf orchid petal
    ~ Basket: pink lilac pistachio magenta ivory
    ~ Field: coral primrose cornflower apple peach
  Botanical:
    about: natural fresh wellness plant plants leaf leaves greenery foliage houseplant
    nouns: Plate Press Atlas
    ~ Glasshouse: fern pistachio forest ivory jade
    ~ Drawing: moss parchment sage rosewood ivy
    ~ Shelf: leaf terracotta celadon chalk pine
  Rose:
    about: romantic beauty roses rosy rosebud
    nouns: Petals Arbor Bouquet
    Climbing ~: rose blush raspberry fern petal
    Long-Stemmed ~: crimson oxblood peony forest cherry
    Pressed ~: dusty-rose rosewood linen sage wine
  Lavender:
    about: calm dreamy wellness lilac wisteria
    nouns: Rows Sachet Honey
    ~ in Bloom: lavender amethyst moonlight wisteria grape
    Bundled ~: wisteria sage linen heather juniper
    ~ Farm: lilac iris straw periwinkle ivory
  Cherry Blossom:
    about: romantic pastel sakura hanami blossoms
    nouns: Picnic Petals Festival
    ~ Branch: ballet peony petal cocoa rose
    ~ Sky: pink baby-blue white ballet sprout
    ~ Lanterns: peony indigo petal berry mauve
  Sunflower:
    about: cheerful warm sunflowers
    nouns: Field Seeds Vase
    Tall ~: sunflower chocolate moss butter amber
    ~ and Sky: yellow sky leaf walnut cream
    Dried ~: mustard olive wheat cognac espresso
  Wildflower:
    about: natural cheerful wildflowers
    nouns: Honey Verge Posy
    ~ Bank: cornflower poppy primrose fern ivory
    Pressed ~: mauve mustard sage cream terracotta
    Alpine ~: amethyst marigold matcha pink ivy
  Peony:
    about: romantic beauty peonies
    nouns: Petals Bouquet Bud
    Open ~: peony ballet raspberry ivory sage
    Coral ~: salmon peach watermelon cream fern
    Dark ~: berry pink wine spruce petal
  Tulip:
    about: cheerful fresh tulips holland dutch
    nouns: Field Bulb Vase
    ~ Rows: red yellow grass flamingo cream
    Spring ~: pink primrose apple white orchid
    Parrot ~: plum tangerine rose matcha aubergine
  Orchid:
    about: elegant beauty orchids
    nouns: House Stem Spray
    Moth ~: orchid petal magenta grape lilac
    Jungle ~: fuchsia pine pear plum pearl
    Pale ~: thistle white mulberry celadon mauve
  Poppy:
    about: bold warm poppies
    nouns: Field Seed Petals
    Corn ~: poppy moss onyx straw scarlet
    Iceland ~: tangerine salmon primrose sage ivory
    ~ and Sky: scarlet powder fern cream garnet
  Daisy:
    about: cheerful fresh light daisies daffodil buttercup chamomile dandelion
    nouns: Chain Field Crown
    Lawn ~: yellow white grass sprout marigold
    ~ Dress: primrose baby-blue ivory honey denim
    ~ Tea: butter sage cream gold moss
  Hydrangea:
    about: dreamy cool bluebell iris hyacinth
    nouns: Hedge Porch Bloom
    Cape ~: periwinkle cornflower moonlight fern lilac
    Fading ~: mauve celadon dusty-blue thistle juniper
    ~ Border: iris powder pink ivy snow
  Lotus:
    about: calm wellness lily waterlily
    nouns: Pond Leaf Temple
    Floating ~: pink jade petal pine primrose
    White ~ Flower: ivory celadon gold teal dew
    Evening ~: orchid petrol ballet verdigris ink
  Eucalyptus:
    about: calm natural wellness gum
    nouns: Sprig Wreath Grove
    Silver Dollar ~: eucalyptus celadon porcelain juniper spruce
    ~ Bark: sage clay bone driftwood duck-egg
    Flowering ~: juniper blush mist rosewood lichen
  Cactus:
    about: natural earthy cacti succulent succulents agave aloe
    nouns: Pot Spine House
    Flowering ~: fern hot-pink sand sage ivy
    Potted ~: eucalyptus terracotta linen moss peach
    ~ Rosette: verdigris mauve celadon spruce thistle
  Moss:
    about: natural earthy mossy lichen fern ferns
    nouns: Carpet Stone Bank
    Cushion ~: moss pear army matcha hunter
    ~ on Granite: avocado stone lichen graphite pebble
    ~ and Bark: fern bark pistachio umber oat
  Pine:
    about: natural cool fir spruce cedar conifer evergreen
    nouns: Needles Ridge Cabin
    Tall ~: pine juniper hunter celadon ivy
    ~ Cones: forest chestnut tan cream bark
    Snowy ~: spruce frost eucalyptus fog ink
  Bamboo:
    about: natural calm fresh panda reed
    nouns: Grove Shoot Screen
    Young ~: apple sprout ivy matcha ivory
    Dry ~: straw hazel avocado cream umber
    Ink ~: fern onyx chalk lichen smoke
  Herb:
    about: fresh natural food herbs herbal basil rosemary thyme
    nouns: Bundle Pot Box
    Fresh-Cut ~: leaf pistachio ivy ivory matcha
    Drying ~: sage olive oat army khaki
    Flowering ~: fern wisteria celadon cream spruce
  Mushroom:
    about: earthy neutral mushrooms fungi toadstool forage truffle
    nouns: Cap Basket Ring
    Field ~: mushroom bone mocha taupe bark
    Spotted ~: tomato cream moss tan walnut
    Golden ~: ochre oat umber lichen ginger
  Fern:
    about: natural fresh ferns frond bracken
    nouns: Frond Gully Spiral
    Unfurling ~: fern sprout forest apple dew
    Pressed ~: moss parchment ivy khaki sepia
    ~ Grotto: leaf hunter slate celadon pine
  Palm:
    about: natural travel palms monstera oasis
    nouns: Frond Grove Shade
    Swaying ~: emerald sand sky pine ivory
    ~ on a Pink Wall: holly pink cream jade hunter
    Dried ~ Fan: khaki olive linen camel umber
  Magnolia:
    about: elegant light romantic camellia gardenia dogwood
    nouns: Bud Branch Petals
    Saucer ~: ballet mulberry ivory peony bark
    Southern ~: ivory forest cognac cream sage
    ~ against the Sky: blush powder white rosewood driftwood
  Jasmine:
    about: light calm beauty honeysuckle
    nouns: Vine Trellis Garland
    Climbing ~: ivory fern butter celadon ivy
    Night-Scented ~: snow midnight juniper vanilla dusk
    ~ Pearls: cream matcha honey blush olive
  Marigold:
    about: warm cheerful marigolds calendula nasturtium zinnia
    nouns: Garland Bed Petals
    ~ Border: marigold rust ivy yellow cream
    ~ Offering: tangerine magenta sunflower maroon vanilla
    ~ in a Blue Pot: marigold sapphire ivory pumpkin fern
  Daffodil:
    about: cheerful fresh daffodils narcissus buttercup
    nouns: Trumpet Bulbs Bunch
    Nodding ~: yellow grass ivory tangerine sprout
    ~ by the Lake: primrose sky fern white sunflower
    ~ and Crocus: lemon amethyst cream leaf lavender
  Iris:
    about: cool elegant irises
    nouns: Bed Petals Blade
    Bearded ~: iris lavender sunflower indigo fern
    ~ by the Stream: ultramarine jade periwinkle ivory pine
    ~ on Gold Leaf: purple gold ivy cobalt vanilla
  Dahlia:
    about: romantic bold dahlias chrysanthemum carnation
    nouns: Bed Petals Bouquet
    Dinner-Plate ~: berry coral wine peach moss
    Pompon ~: fuchsia tangerine ballet plum fern
    Creamy ~: blush latte ivory rosewood spruce
  Hibiscus:
    about: vibrant warm bougainvillea azalea geranium
    nouns: Hedge Petals Bloom
    Island ~: strawberry holly mango pink ivory
    ~ Cooler: raspberry wine coral seashell lime
    ~ by the Pool: hot-pink turquoise yellow petal emerald
  Heather:
    about: muted calm heath moor moorland thistle
    nouns: Hill Sprig Honey
    ~ in Bloom: heather mulberry moss thistle umber
    Misty ~: mauve fog juniper pearl dusk
    ~ and Gorse: amethyst mustard olive oat storm
