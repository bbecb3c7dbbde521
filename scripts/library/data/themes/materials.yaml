patterns:
  any: ~ Study, ~ Sample, ~ Workshop, ~ Finish, ~ Detail, ~ Room, ~ Collection, ~ Works, ~ Texture,
    ~ Accents, ~ Atelier, ~ Moodboard, ~ Fragments, ~ Pattern, ~ Layers, ~ Gallery, ~ Notes,
    ~ Heirloom, ~ Showroom, ~ Still Life, ~ Keepsake, ~ Archive, ~ Motif, ~ Surface, Touch of ~,
    Made of ~, Ode to ~, ~ and *
  light: ~ in Daylight
  dark: ~ in Shadow
themes:
  Gold:
    about: luxury warm golden gilded gilt brass
    nouns: Rush Thread Standard Ring
    Solid ~: gold bronze vanilla honey umber
    ~ on Black: gold black champagne brass charcoal
    ~ Lettering: gold navy ivory ochre midnight
  Silver:
    about: cool neutral elegant chrome platinum
    nouns: Screen Spoon Thread
    Sterling ~ Shine: silver pewter snow platinum graphite
    ~ Frost: silver dusty-blue white steel navy
    Tarnished ~ Tray: ash heather pearl smoke onyx
  Rose Gold:
    about: romantic luxury beauty rosegold
    nouns: Ring Foil Watch
    Polished ~: rose-gold blush rosewood seashell clay
    ~ on Marble: rose-gold platinum white dusty-rose graphite
    ~ on Navy: rose-gold navy champagne copper pearl
  Copper:
    about: warm earthy bronze patina verdigris
    nouns: Kettle Roof Wire
    Hammered ~: copper apricot chestnut cinnamon espresso
    Weathered ~: copper verdigris petrol duck-egg cognac
    ~ Pipes: copper charcoal linen slate rose-gold
  Metal:
    about: serious neutral construction metallic steel iron aluminum titanium
    nouns: Sheet Rivet Foundry
    Cold ~: steel gunmetal platinum slate silver
    Mixed ~: pewter brass copper charcoal pebble
    Forged ~: graphite black ash burnt-orange smoke
  Rust:
    about: earthy warm rusty rusted oxide corroded
    nouns: Belt Bloom Streak
    Flaking ~: rust ginger mahogany sienna oat
    ~ on Blue Paint: rust verdigris bone petrol copper
    ~ and Iron: burnt-orange graphite stone chestnut onyx
  Wood:
    about: earthy natural interiors wooden timber oak walnut lumber carpentry
    nouns: Grain Pile Shavings
    Oiled ~: walnut camel chestnut wheat espresso
    Pale ~: sand tan ivory hazel driftwood
    Weathered ~ Planks: driftwood greige bark bone juniper
  Leather:
    about: warm vintage fashion suede saddle
    nouns: Satchel Armchair Boots
    Worn ~: cognac camel espresso toffee oat
    Club ~: oxblood toffee hunter brass onyx
    Stitched ~: caramel navy cream chestnut taupe
  Denim:
    about: cool fashion jeans indigo chambray casual
    nouns: Jacket Patch Pocket
    Washed ~ Layers: denim powder navy chambray chalk
    Raw ~: navy ginger denim bone ink
    ~ and Bandana: chambray brick ivory prussian tan
  Linen:
    about: neutral light natural cotton canvas wool cashmere fabric
    nouns: Sheets Shirt Closet
    Washed ~: linen beige taupe ivory greige
    Striped ~: bone dusty-blue chalk khaki slate
    Dyed ~: oat sage dusty-rose pearl driftwood
  Velvet:
    about: luxury jewel moody plush velour
    nouns: Curtain Sofa Rope
    Crushed ~ Drapes: burgundy plum aubergine rosewood gold
    Green ~ Sofa: pine emerald blush brass hunter
    Blue ~ Jacket: sapphire midnight mulberry peacock champagne
  Silk:
    about: elegant light fashion satin chiffon
    nouns: Scarf Road Ribbon
    Ivory ~: champagne pearl rose-gold ivory mushroom
    Shot ~: teal orchid gold indigo thistle
    Painted ~: blush celadon cream mauve honey
  Marble:
    about: elegant neutral interiors alabaster quartz terrazzo
    nouns: Hall Vein Stair
    Veined ~: porcelain silver white pewter gold
    Green ~ Floor: pine celadon chalk brass onyx
    ~ Chips: blush pebble terracotta ivory juniper
  Stone:
    about: neutral earthy rock granite slate pebble pebbles mineral
    nouns: Wall Circle Steps
    Dry ~: stone pebble driftwood chalk graphite
    Wet ~: slate gunmetal fog juniper ash
    Honeyed ~: sand greige hazel linen smoke
  Concrete:
    about: neutral minimal construction cement brutalist brutalism
    nouns: Slab Tower Stair
    Poured ~: ash platinum smoke pebble charcoal
    ~ and Plywood: stone tan chalk graphite silver
    Overgrown ~: pewter fern fog onyx lichen
  Terracotta:
    about: earthy warm interiors clay adobe brick
    nouns: Pot Roof Tile
    Sun-Baked ~: terracotta peach sienna linen clay
    ~ Planters: terracotta sage cream rust spruce
    ~ Courtyard: clay denim oat brick blush
  Ceramic:
    about: calm natural pottery ceramics porcelain glaze stoneware
    nouns: Glaze Bowl Kiln
    Celadon ~: celadon bone eucalyptus clay porcelain
    Speckled ~: oat denim toffee chalk storm
    Raku ~: verdigris charcoal copper pebble peacock
  Paper:
    about: neutral light stationery parchment kraft cardboard newspaper ink
    nouns: Trail Plane Mill
    Brown ~ Parcel: tan ivory hazel brick bark
    Ink on ~: chalk ink pebble denim bone
    Yellowed ~: parchment sepia cream khaki espresso
  Pearl:
    about: elegant light beauty pearls shell oyster nacre
    nouns: Earring Diver Button
    Freshwater ~: pearl blush mist champagne mushroom
    Black ~ Luster: gunmetal heather eucalyptus platinum onyx
    ~ Inlay: moonlight duck-egg seashell thistle steel
  Emerald:
    about: jewel luxury jade malachite
    nouns: City Ring Isle
    Cut ~: emerald hunter jade mint pine
    ~ in Gold: emerald gold ivory hunter brass
    ~ Brooch: holly blush onyx jade champagne
  Sapphire:
    about: jewel luxury cool lapis cobalt
    nouns: Ring Crown Pendant
    Cut ~: sapphire cornflower midnight cobalt ice
    ~ in Gold: sapphire gold navy cream blue
    ~ and Diamonds: cobalt silver snow ink periwinkle
  Ruby:
    about: jewel luxury garnet crimson
    nouns: Ring Slippers Pendant
    Cut ~: ruby oxblood strawberry cherry ballet
    ~ in Gold: ruby gold onyx champagne garnet
    ~ in the Rough: berry juniper rose graphite pearl
  Amethyst:
    about: jewel dreamy crystal crystals geode
    nouns: Cluster Ring Cave
    Cut ~: amethyst grape lilac purple moonlight
    ~ Geode: wisteria aubergine pebble gold thistle
    ~ and Fluorite: violet seafoam lavender indigo teal
  Stained Glass:
    about: jewel vibrant mosaic cathedral church
    nouns: Window Panel Lamp
    Cathedral ~: cobalt cherry amber emerald onyx
    Parlor ~: teal honey mulberry pear espresso
    Modern ~: azure magenta yellow violet ink
  Chalk:
    about: pastel education chalkboard blackboard crayon crayons
    nouns: Dust Line Drawing
    Sidewalk ~: pink baby-blue butter mint pewter
    ~ on the Board: spruce chalk primrose peony charcoal
    ~ Paint: duck-egg bone dusty-rose porcelain steel
  Jade:
    about: calm luxury nephrite celadon
    nouns: Bangle Carving Pendant
    Carved ~: jade celadon pine dew emerald
    ~ and Lacquer: jade red onyx gold ivory
    Milky ~: seafoam pearl verdigris champagne spruce
  Opal:
    about: dreamy pastel moonstone opalescent
    nouns: Ring Flash Pendant
    Milky ~: glacier ballet moonlight mint peach
    Boulder ~: turquoise ultramarine sepia lime ink
    Fiery ~: melon aqua butter persimmon lilac
  Diamond:
    about: luxury light diamonds crystal
    nouns: Facet Ring Dust
    Brilliant-Cut ~: frost silver white baby-blue steel
    ~ on Velvet: snow midnight platinum periwinkle black
    Champagne ~: champagne pearl gold white taupe
  Bronze:
    about: warm luxury brass
    nouns: Bell Medal Statue
    Cast ~: bronze espresso gold sepia champagne
    Weathered ~: bronze verdigris bark duck-egg petrol
    ~ on Marble: brass chalk charcoal toffee pebble
  Brick:
    about: warm earthy construction bricks masonry brownstone
    nouns: Wall Kiln Arch
    Reclaimed ~: brick clay bone mahogany stone
    ~ and Ivy: brick ivy oat sienna charcoal
    ~ and Steel: sienna gunmetal fog terracotta chalk
  Sea Glass:
    about: calm pastel seaglass beachcomber
    nouns: Jar Shards Mosaic
    Tumbled ~: seafoam glacier verdigris ivory powder
    ~ on the Sand: duck-egg sand jade linen denim
    Rare ~: aqua cobalt celadon frost honey
  Tweed:
    about: vintage earthy fashion wool herringbone corduroy flannel
    nouns: Jacket Cap Weave
    Country ~: hazel army oat rust bark
    City ~: pewter navy pebble burgundy charcoal
    Flecked ~: moss heather ochre bone walnut
  Ink:
    about: serious dark inky calligraphy pen
    nouns: Well Blot Brush
    Blue-Black ~: ink denim chalk sapphire fog
    Sumi ~ and Seal: black ivory ash vermilion graphite
    Walnut ~: espresso parchment sepia tan prussian
