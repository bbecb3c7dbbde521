patterns:
  any: ~ Watch, ~ Song, ~ Study, ~ Story, ~ Dance, ~ Drift, ~ Sketch, ~ Journal, ~ Postcard, ~ Poem,
    ~ Sonata, ~ Reverie, ~ Echo, ~ Chaser, ~ Diary, ~ Notes, ~ Scene, ~ Impression, ~ Interlude,
    ~ Almanac, ~ Print, ~ Memories, ~ Ballad, ~ Panorama, ~ Waltz, Painted ~, ~ in *
  light: ~ Veil, ~ Whisper
  dark: ~ Shadows, ~ Nocturne
  vivid: ~ Spectacle
themes:
  Sunset:
    about: warm romantic sundown evening afterglow sunsets
    nouns: Drive Cruise Pier Terrace Horizon
    Blazing ~: persimmon berry mango grape watermelon
    ~ over Water: coral apricot dusk navy rose
    Last of the ~: orange crimson sunflower wine tangerine
    Gentle ~: melon rose primrose amethyst peach
  Sunrise:
    about: warm cheerful dawn daybreak morning
    nouns: Swim Walk Horizon Flight
    ~ Blush: peach flamingo butter powder apricot
    Golden ~: mango coral vanilla sky tangerine
    ~ over the Hills: melon wisteria primrose dusk seashell
  Morning:
    about: fresh light dawn early breakfast wake
    nouns: Walk Paper Swim Window
    Slow ~: butter powder ivory peach latte
    Clear ~: baby-blue primrose white sprout chambray
    Hazy ~: mist blush celadon cream steel
  Twilight:
    about: dreamy mysterious dusk evening nightfall gloaming
    nouns: Hour Garden Walk
    Falling ~: dusk mauve indigo peach midnight
    ~ Horizon: iris rose navy lavender apricot
    Last ~: heather storm thistle nightshade denim
  Night:
    about: dark mysterious nocturnal nighttime nocturne
    nouns: Train Owl Drive Swim Garden
    Clear ~ Sky: midnight sapphire dusk navy butter
    City at ~: ink amber indigo black steel
    Still of the ~: navy grape chambray nightshade moonlight
  Midnight:
    about: dark mysterious elegant night late insomnia
    nouns: Train Garden Waltz
    Past ~: midnight indigo denim black periwinkle
    ~ Feast: navy plum gold nightshade dusk
    ~ Swim: prussian peacock black steel mist
  Moon:
    about: calm mysterious moonlight lunar moonlit eclipse
    nouns: Phase Garden River
    Full ~ Rising: silver navy moonlight slate midnight
    ~ Craters: ash platinum graphite chalk pewter
    Low Yellow ~: vanilla storm honey ink fog
  Star:
    about: dreamy dark stars starry starlight celestial constellation astrology zodiac comet meteor
    nouns: Chart Trail Cluster
    ~ Atlas: navy gold cream midnight denim
    Swirling ~ Field: cobalt yellow navy cornflower butter
    Faraway ~: indigo lavender champagne nightshade iris
  Galaxy:
    about: mysterious dark dreamy nebula cosmic cosmos universe
    nouns: Spiral Dust Core
    Spiral ~: purple midnight orchid ultramarine cotton-candy
    Distant ~: indigo magenta cyan nightshade violet
    ~ Clouds: grape teal wisteria black pink
  Space:
    about: dark tech astronaut planet planets orbit rocket mars saturn jupiter venus neptune mercury
    nouns: Station Walk Race
    Far Outer ~: midnight iris black sapphire platinum
    ~ Program: navy vermilion snow silver onyx
    ~ Rover: rust ink apricot mahogany slate
  Aurora:
    about: dreamy cool borealis northern lights
    nouns: Curtain Night Ribbon
    Northern ~: neon-mint midnight violet teal spearmint
    ~ over Snow: spearmint orchid navy glacier iris
    Faint ~: jade prussian sprout dusk pine
  Sky:
    about: calm cool light skies air heaven daylight
    nouns: Line Lark Window
    Cloudless ~: sky azure ice white baby-blue
    Evening ~ Wash: cornflower peach periwinkle seashell denim
    Big ~ Country: cerulean powder butter snow sapphire
  Cloud:
    about: calm light dreamy clouds cloudy overcast
    nouns: Bank Atlas Cover
    Drifting ~: ice fog white dusty-blue moonlight
    Evening ~: ballet periwinkle seashell heather powder
    Heavy ~: silver slate porcelain steel pewter
  Rain:
    about: cool moody muted rainy drizzle monsoon puddle umbrella
    nouns: Shower Window Check
    Steady ~: steel storm fog dusty-blue gunmetal
    ~ on Leaves: juniper mist eucalyptus slate pine
    Boots in the ~: slate sunflower powder navy platinum
  Storm:
    about: moody dark stormy thunder lightning thunderstorm tempest hurricane tornado
    nouns: Front Warning Cellar
    Gathering ~ Clouds: storm ink steel gunmetal fog
    Electric ~: indigo lemon dusk midnight moonlight
    ~ at Sea: petrol pewter mist onyx juniper
  Fog:
    about: calm muted neutral mist misty foggy haze smoke
    nouns: Bank Horn Line
    Harbor ~: fog steel porcelain pewter mist
    ~ in the Pines: mist eucalyptus ash spruce celadon
    Early ~: pebble thistle pearl heather silver
  Snow:
    about: cool light snowy snowflake blizzard snowfall ski snowboard
    nouns: Day Globe Angel
    Fresh ~ Tracks: snow powder ice steel white
    ~ at Dusk: moonlight periwinkle fog snow dusk
    ~ on Branches: porcelain silver driftwood white gunmetal
  Ice:
    about: cool light fresh icy frozen frost freeze crystal
    nouns: Rink Palace Crystal
    Thin ~: glacier sky frost aqua cerulean
    ~ Cavern: baby-blue marine ice cyan navy
    ~ Flowers: ice lavender snow powder cornflower
  Sun:
    about: cheerful warm sunshine sunny sunlight solar sunbeam
    nouns: Porch Hat Dial Deck
    Midday ~ Rays: yellow tangerine butter marigold ivory
    ~ and Sky: sunflower sky cream orange azure
    Low ~: honey burnt-orange vanilla amber chestnut
  Golden Hour:
    about: warm nostalgic glow afternoon
    nouns: Portrait Field Rooftop
    Long ~: honey apricot ginger vanilla cognac
    ~ Haze: mango dusty-rose champagne copper cocoa
    ~ Grass: amber olive straw bark peach
  Fire:
    about: warm bold energetic flame flames blaze hot burning ember inferno fiery
    nouns: Pit Dancer Starter
    Roaring ~: scarlet orange sunflower garnet vermilion
    ~ and Coal: vermilion onyx amber oxblood butter
    Dying ~: paprika charcoal tangerine mahogany stone
  Campfire:
    about: cozy warm bonfire fireside fireplace hearth
    nouns: Stories Smoke Sparks
    Crackling ~: pumpkin espresso honey rust vanilla
    ~ under Stars: tangerine navy brick midnight wheat
    ~ in the Pines: amber hunter sienna smoke oat
  Wind:
    about: cool light breeze breezy windy kite
    nouns: Chime Farm Sock
    Sea ~: duck-egg powder white verdigris oat
    North ~ Blowing: fog denim frost steel storm
    Prairie ~: straw mist sage ivory chambray
  Dawn:
    about: dreamy light daybreak
    nouns: Chorus Horizon Dew
    Rosy ~: blush periwinkle butter peach dusk
    Just before ~: wisteria navy melon powder cream
    ~ over the Fields: peach celadon ivory honey steel
  Dusk:
    about: moody dreamy evening nightfall
    nouns: Horizon Swallows Lamps
    Gathering ~: dusk dusty-rose navy apricot heather
    ~ in the City: indigo amber mauve midnight salmon
    ~ on the Water: heather denim peach ink thistle
  Mist:
    about: calm muted light misty haze hazy dew
    nouns: Valley Bank Trail
    Rising ~: mist eucalyptus snow steel juniper
    ~ at Sunrise: fog blush pearl heather powder
    ~ on the Loch: duck-egg slate porcelain dusty-blue spruce
  Smoke:
    about: moody neutral smoky smokey ashes cinder
    nouns: Plume Rings Trail
    Curling ~: ash charcoal platinum slate smoke
    ~ and Cinders: smoke burnt-orange onyx pebble maroon
    Incense ~: heather graphite bone mushroom aubergine
  Lightning:
    about: bold dark energetic thunder thunderbolt electricity
    nouns: Bolt Strike Flash
    Forked ~: lemon midnight iris snow storm
    ~ in Violet Clouds: violet nightshade moonlight periwinkle indigo
    ~ over the Sea: cyan ink white cobalt slate
  Ember:
    about: warm moody embers smolder coals
    nouns: Glow Bed Sparks
    Last ~: vermilion onyx amber oxblood graphite
    ~ and Ash: burnt-orange ash espresso apricot maroon
    Drifting ~: orange midnight mango garnet plum
  Frost:
    about: cool light frosty frozen icicle
    nouns: Crystals Ferns Pane
    Overnight ~: frost powder silver white chambray
    ~ on the Grass: ice sage snow duck-egg juniper
    ~ at Sunrise: glacier ballet periwinkle white steel
  Sunshine:
    about: cheerful warm sunny sunlight
    nouns: Rays Porch Hour
    Pure ~: yellow butter marigold ivory tangerine
    ~ and Blue Skies: sunflower sky white azure primrose
    ~ through Leaves: primrose apple cream honey fern
  Nebula:
    about: mysterious dreamy cosmic stardust supernova interstellar
    nouns: Cloud Dust Pillars
    Glowing ~: magenta indigo cyan nightshade lilac
    Crab ~ Filaments: teal amber midnight rust glacier
    Rosette ~: orchid grape flamingo black periwinkle
  Candlelight:
    about: cozy warm candle candles lamplight
    nouns: Supper Vigil Flicker
    Soft ~: honey espresso vanilla amber chestnut
    ~ and Claret: mango oxblood cream copper onyx
    ~ in the Window: wheat navy apricot ivory cocoa
