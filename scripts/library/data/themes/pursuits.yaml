patterns:
  any: ~ Brand, ~ Studio, ~ Identity, ~ Launch, ~ Journal, ~ Campaign, ~ Poster, ~ Club, ~ Weekly,
    ~ Guide, ~ Logo, ~ Brochure, ~ Newsletter, ~ Magazine, ~ Catalog, ~ Banner, ~ Badge, ~ Signage,
    ~ Moodboard, ~ Homepage, ~ Handbook, ~ Showcase, ~ Expo, ~ Workshop, ~ Collective, ~ Digest,
    ~ in *
  light: ~ Essentials
  dark: ~ Premiere
  vivid: ~ Billboard
themes:
  Travel:
    about: cheerful tourism journey trip wanderlust airline explore voyage
    nouns: Diary Agency Ticket Map
    Summer ~: lagoon mango ivory coral navy
    Slow ~: terracotta chambray parchment olive prussian
    Air ~: sky sapphire white scarlet fog
  Sports:
    about: energetic bold sport sporty athletic team football soccer basketball tennis baseball hockey boxing
    nouns: Day Jersey Arena Final
    Home Team ~: red navy white silver blue
    Court ~: orange onyx cobalt chalk sunflower
    Field ~: kelly chartreuse white navy forest
  Fitness:
    about: energetic sports gym workout running training cycling bicycle
    nouns: Class Tracker Coach
    Peak ~: acid-green onyx graphite white teal
    Cardio ~: neon-orange ink watermelon platinum cyan
    Dance ~: hot-pink violet aqua midnight snow
  Racing:
    about: bold energetic sports car cars automotive motorsport speed motorcycle
    nouns: Stripe Line Helmet
    Grand Prix ~: scarlet black white yellow graphite
    Classic ~: forest tan cream silver onyx
    Endurance ~: baby-blue orange navy snow pewter
  Kids:
    about: playful cheerful children child toys toy playground boy kindergarten daycare
    nouns: Corner Party Camp Room
    ~ at Play: poppy yellow azure apple white
    ~ Art Table: flamingo turquoise mango wisteria cream
    Modern ~: mustard salmon verdigris linen denim
  Nursery:
    about: calm pastel kids interiors crib toddler baby
    nouns: Rhyme Mobile Wall
    Woodland ~: sage oat ivory clay mocha
    Cloud ~: powder butter snow fog chambray
    Rosy ~: blush cream rose-gold celadon mauve
  Education:
    about: cheerful learning university college academic course
    nouns: Fair Portal Campus Week
    Higher ~: navy gold ivory maroon steel
    Online ~: iris mango snow turquoise ink
    Early ~: azure sunflower apple coral cream
  School:
    about: education playful classroom teacher student pencil
    nouns: Bus Days Yard
    Back to ~: sunflower red denim chalk spruce
    ~ Notebook: powder rose ivory graphite primrose
    ~ Uniform: navy cranberry ash white forest
  Science:
    about: tech cool education laboratory lab research chemistry biotech
    nouns: Fair Lab Museum
    Life ~: teal lime frost navy aqua
    Physical ~: indigo cyan snow magenta slate
    Old ~ Textbook: petrol tomato parchment mustard verdigris
  Entertainment:
    about: bold vibrant media show streaming television podcast tv radio
    nouns: Channel District Stage
    Live ~: magenta indigo mango nightshade cyan
    Prime-Time ~: red black gold snow grape
    Family ~: violet yellow turquoise coral navy
  Music:
    about: entertainment energetic band album song rock guitar vinyl
    nouns: Hall Video Box
    Loud ~: scarlet black amber smoke chalk
    Electronic ~: neon-purple neon-mint midnight hot-pink iris
    Acoustic ~: caramel petrol cream brick espresso
  Jazz:
    about: entertainment moody retro blues soul saxophone lounge piano
    nouns: Cellar Trio Record
    Cool ~: marine onyx honey powder midnight
    Smoky ~: oxblood brass black dusk parchment
    Hot ~: vermilion mustard teal cream ink
  Cinema:
    about: entertainment moody film movie movies cinematic theater theatre photography
    nouns: Ticket Screen Foyer
    Picture Palace ~: crimson gold black oxblood cream
    Widescreen ~: teal tangerine ink apricot petrol
    Art House ~: peony mustard maroon powder vanilla
  Gaming:
    about: entertainment tech neon game games gamer esports arcade pixel
    nouns: Rig Arena Night
    Backlit ~: neon-purple neon-cyan black neon-pink indigo
    Tournament ~: neon-red onyx platinum gunmetal acid-green
    Eight-Bit ~: scarlet azure yellow kelly midnight
  Interiors:
    about: calm neutral interior home decor furniture bedroom living
    nouns: Showroom Moodboard Issue Fair
    Warm ~: oat terracotta olive chalk walnut
    Tailored ~: navy camel pebble ivory brass
    Restful ~: sage greige linen dusty-rose graphite
  Architecture:
    about: construction minimal modern architect building property realty estate
    nouns: Model Plan Review
    Glass ~: steel glacier gunmetal snow silver
    Timber ~: tan charcoal chalk stone cognac
    ~ Blueprint: sapphire ice white chambray vermilion
  Environment:
    about: natural fresh environmental climate conservation planet earth
    nouns: Day Fund Report Trust
    Living ~: leaf cerulean sprout ivory forest
    Protected ~: moss sand teal bark lichen
    Clean ~: jade sky sunflower snow petrol
  Eco:
    about: environment natural sustainable sustainability organic recycled ecology
    nouns: Home Market Label
    ~ Packaging: fern tan cream forest pistachio
    ~ Energy: kelly lime white teal yellow
    ~ Refill: eucalyptus oat terracotta chalk pine
  Construction:
    about: bold builder contractor engineering tools safety hardware logistics
    nouns: Site Crew Crane Yard
    Heavy ~: sunflower onyx ash white graphite
    Road ~: orange gunmetal platinum navy amber
    Brick ~: brick slate sand charcoal pebble
  Barber:
    about: vintage beauty barbershop grooming tattoo
    nouns: Chair Pole Shop
    Corner ~: cherry navy ivory silver denim
    Gentleman’s ~: hunter brass espresso bone cognac
    Tattooed ~: onyx tomato parchment teal mustard
  Pet:
    about: playful cheerful pets vet dog cat kitten veterinary
    nouns: Shop Parade Bowl
    Happy ~: tangerine teal cream walnut sky
    Pampered ~: blush latte ivory verdigris cocoa
    Outdoor ~: grass caramel vanilla tomato navy
  Casino:
    about: entertainment luxury poker roulette vegas cards
    nouns: Chips Table Marquee
    ~ Felt: holly cherry black gold ivory
    ~ Strip: fuchsia mango midnight violet butter
    High-Stakes ~: crimson gold onyx champagne pine
