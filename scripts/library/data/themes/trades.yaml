patterns:
  any: ~ Brand, ~ Studio, ~ Identity, ~ Launch, ~ Journal, ~ Campaign, ~ Poster, ~ Club, ~ Weekly, ~ Guide, ~ *, ~ in *
  light: Everyday ~
  dark: ~ after Hours
themes:
  Tech:
    about: modern cool technology software digital saas app computer ai
    nouns: Summit Stack Platform Lab
    ~ Product: blue midnight cyan snow steel
    ~ Keynote: violet ink spearmint moonlight iris
    ~ Terminal: onyx neon-mint gunmetal porcelain azure
    Friendly ~: iris coral frost navy periwinkle
  Startup:
    about: modern tech energetic innovation pitch marketing agency creative
    nouns: Pitch Garage Demo
    ~ Landing Page: iris hot-pink snow midnight mango
    Scrappy ~: chartreuse onyx chalk violet ash
    Friendly ~: coral petrol seashell turquoise sunflower
  Dashboard:
    about: modern tech ui ux web website interface chart data infographic presentation
    nouns: Cards Widgets Report
    Light ~: blue snow fog ink jade amber
    Dark ~: ink azure gunmetal spearmint platinum watermelon
    ~ Charts: cerulean tangerine jade amethyst sunflower navy
  Finance:
    about: serious bank banking money fintech investment insurance accounting
    nouns: Report Desk District Ledger
    Trusted ~: navy cerulean porcelain steel gold
    Growth ~: pine jade chalk brass ink
    Mobile ~: midnight spearmint blue snow slate
  Corporate:
    about: serious modern finance business professional office consulting trust trustworthy
    nouns: Report Lobby Deck Suit
    ~ Headquarters: sapphire steel snow navy azure
    ~ Strategy: petrol amber porcelain slate teal
    ~ Boardroom: charcoal crimson platinum pewter white
  Law:
    about: serious elegant finance legal lawyer attorney justice government
    nouns: Firm Library Review
    ~ Chambers: navy brass ivory slate midnight
    ~ Books: oxblood tan parchment charcoal walnut
    Modern ~: pine greige chalk onyx copper
  Health:
    about: fresh calm healthcare nutrition care
    nouns: Check Center Plan Coach
    Family ~: teal mint white sky navy
    Good ~: apple cerulean dew tangerine pine
    Gentle ~: seafoam salmon ivory verdigris petrol
  Medical:
    about: health cool hospital clinic doctor dental pharmacy medicine nurse
    nouns: Clinic Chart Scrubs
    ~ Center: cerulean ice white turquoise prussian
    ~ Practice: verdigris frost slate glacier peacock
    ~ Emergency: red snow marine fog sky
  Wellness:
    about: calm natural wellbeing holistic selfcare therapy healing
    nouns: Retreat Ritual Path Garden
    Daily ~: sage linen clay celadon juniper
    Mindful ~: thistle eucalyptus pearl peach dusk
    Sunlit ~: apricot cream lichen honey spruce
  Spa:
    about: calm wellness light massage bath sauna retreat
    nouns: Day Robe Stones
    Mineral ~: duck-egg verdigris porcelain pebble juniper
    Bamboo ~: pistachio oat ivory fern driftwood
    Lavender ~: thistle celadon chalk heather greige
  Yoga:
    about: calm wellness pilates meditation spiritual chakra
    nouns: Mat Flow Retreat
    Sunrise ~: peach terracotta linen sage mauve
    Evening ~: heather plum champagne eucalyptus dusk
    Grounded ~: clay olive bone ochre umber
  Beauty:
    about: romantic elegant cosmetics salon perfume
    nouns: Counter Salon Sleep Ritual
    Bare ~: blush rose-gold seashell clay cocoa
    ~ Icon: raspberry ballet onyx gold pearl
    Dewy ~: peach lilac petal rose mulberry
  Makeup:
    about: beauty romantic lipstick eyeshadow nails cosmetics
    nouns: Bag Mirror Artist
    Everyday Nude ~: dusty-rose latte champagne rosewood chocolate
    Red Lip ~: cherry blush wine rose onyx
    Smoky ~: plum graphite mauve rose-gold aubergine
  Skincare:
    about: beauty light minimal skin serum lotion complexion
    nouns: Shelf Routine Serum
    ~ for Every Tone: tan cocoa peach toffee espresso champagne
    Botanical ~: celadon ivory blush eucalyptus amber
    Clinical ~: ice white seashell dusty-blue graphite
  Fashion:
    about: elegant modern couture runway clothing apparel boutique editorial
    nouns: Week House Plate Shoot
    High ~: black camel ivory red greige
    Color-Block ~: fuchsia orange cobalt blush onyx
    Slow ~: olive clay bone chocolate dusty-blue
    Spring ~: lilac butter burgundy pistachio pearl
  Streetwear:
    about: bold fashion sneaker sneakers hoodie youth teen
    nouns: Drop Hoodie Label
    Utility ~: army neon-orange onyx bone ash
    Court ~: red black white silver cobalt
    Washed ~: lavender charcoal acid-green pebble dusk
  Jewelry:
    about: luxury elegant fashion jewellery diamond jeweler
    nouns: Box Case Atelier
    Fine ~: gold ivory onyx champagne taupe
    Heirloom ~: pine gold blush garnet pearl
    Diamond ~: platinum midnight ice silver white
  Food:
    about: warm cheerful cooking kitchen grocery recipe delicious tasty
    nouns: Truck Market Hall Fair
    Street ~: tomato marigold leaf cream espresso
    Comfort ~: paprika wheat chestnut ivory olive
    Whole ~: fern pumpkin vanilla berry forest
  Restaurant:
    about: food hospitality bistro dining menu chef dinner
    nouns: Menu Table Terrace
    Neighborhood ~: brick cream olive mustard espresso
    Candlelit ~: oxblood brass onyx linen pine
    Seafood ~: marine coral ivory duck-egg navy
  Hospitality:
    about: warm elegant hotel resort inn welcome lobby
    nouns: Suite Lobby Desk Lounge
    Grand ~: burgundy gold cream walnut navy
    Boutique ~: peacock clay linen brass charcoal
    Resort ~: sand verdigris ivory toffee petrol
