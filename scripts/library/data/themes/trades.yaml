patterns:
  any: ~ Brand, ~ Studio, ~ Identity, ~ Launch, ~ Journal, ~ Campaign, ~ Poster, ~ Club, ~ Weekly,
    ~ Guide, ~ Logo, ~ Brochure, ~ Newsletter, ~ Magazine, ~ Catalog, ~ Banner, ~ Badge, ~ Signage,
    ~ Moodboard, ~ Homepage, ~ Handbook, ~ Showcase, ~ Expo, ~ Workshop, ~ Collective, ~ Digest,
    ~ in *
  light: ~ Essentials
  dark: ~ Premiere
  vivid: ~ Billboard
themes:
  Tech:
    about: modern cool technology software digital saas app computer ai telecom geek
    nouns: Summit Stack Platform Lab
    ~ Product: blue midnight cyan snow steel
    ~ Keynote: violet ink spearmint moonlight iris
    ~ Terminal: onyx neon-mint gunmetal porcelain azure
    Friendly ~: iris coral frost navy periwinkle
  Startup:
    about: modern tech energetic innovation pitch marketing agency creative social blog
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
    about: serious modern finance business professional office consulting trust trustworthy loyalty success resume branding
    nouns: Report Lobby Deck Suit
    ~ Headquarters: sapphire steel snow navy azure
    ~ Strategy: petrol amber porcelain slate teal
    ~ Boardroom: charcoal crimson platinum pewter white
  Law:
    about: serious elegant finance legal lawyer firm attorney justice government politics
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
    about: calm wellness light massage bath sauna retreat bathroom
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
    Seasonal ~: fern pumpkin vanilla berry forest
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
  Cafe:
    about: cozy hospitality food coffee shop coffeehouse coffeeshop roastery
    nouns: Awning Terrace Counter
    Corner ~: mocha cream pine caramel espresso
    Sidewalk ~: burgundy ivory tan onyx brass
    Sunny ~: latte peach sage chalk cocoa
  Florist:
    about: romantic natural floristry
    nouns: Window Apron Wrap
    Village ~: peony forest cream sage raspberry
    Modern ~: coral hunter blush matcha ivory
    Wedding ~: blush eucalyptus pearl mauve spruce
  Real Estate:
    about: serious elegant construction realtor realty property housing mortgage
    nouns: Listing Sign Office
    Prime ~: navy gold ivory slate greige
    Family ~: teal coral chalk sand gunmetal
    Country ~: forest tan linen brick charcoal
  Dental:
    about: health fresh dentist orthodontist teeth
    nouns: Clinic Smile Care
    Family ~: turquoise white marine mint ice
    Gentle ~: seafoam blush snow verdigris slate
    Modern ~: azure frost navy aqua silver
  Crypto:
    about: tech finance dark blockchain trading web3
    nouns: Wallet Exchange Token
    ~ Ledger: violet midnight neon-mint iris snow
    ~ Coin: marigold onyx white graphite amber
    ~ Charts: jade ink watermelon gunmetal porcelain
  Security:
    about: tech serious cybersecurity privacy defense police
    nouns: Shield Badge Console
    Network ~: navy cyan gunmetal frost blue
    ~ Alert: onyx scarlet silver graphite white
    Home ~: sapphire sunflower snow slate ink
  Plumbing:
    about: construction cool plumber heating hvac electrician handyman repair
    nouns: Van Toolbox Sign
    Trusted ~: cerulean navy white orange fog
    ~ and Heating: blue scarlet snow gunmetal sky
    Copper ~: copper petrol chalk steel ink
  Logistics:
    about: construction modern shipping freight delivery transport cargo
    nouns: Fleet Depot Route
    Express ~: orange navy white steel mango
    Harbor ~: marine rust mustard fog gunmetal
    Green ~: kelly charcoal tan snow lime
  Charity:
    about: cheerful education nonprofit community volunteer fundraising
    nouns: Drive Gala Appeal
    Neighborhood ~: teal marigold ivory coral navy
    Wildlife ~: ivy honey cream sky bark
    Relief ~: red chalk charcoal sand cerulean
  Photography:
    about: minimal elegant photographer portfolio camera
    nouns: Darkroom Album Lens
    Fine Art ~: onyx chalk ash taupe white
    Film ~: amber petrol cream tomato espresso
    Portrait ~: latte pearl sage cocoa blush
  Solar:
    about: environment tech renewable energy power
    nouns: Panel Farm Roof
    Rooftop ~: sunflower sapphire snow sky navy
    Community ~: marigold kelly ivory pine lime
    Desert ~: orange ink sand steel butter
  Aviation:
    about: travel modern airline airport flight airplane pilot
    nouns: Livery Hangar Runway
    Commercial ~: sapphire sky white red silver
    Vintage ~: denim cream brick tan army
    Private ~: midnight champagne platinum cognac snow
  Retail:
    about: modern cheerful ecommerce shopping store sale marketplace
    nouns: Window Bag Display
    Weekend ~ Sale: scarlet sunflower white onyx fog
    Online ~: blue tangerine snow navy mint
    Boutique ~: clay pine linen blush charcoal
