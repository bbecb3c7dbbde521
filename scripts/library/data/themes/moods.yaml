patterns:
  any: ~ Mood, ~ Days, ~ Moment, ~ Thoughts, ~ Notes, ~ Spirit, ~ Streak, ~ Story, ~ Chapter,
    ~ Melody, ~ Verse, ~ Scene, ~ Sketch, ~ Portrait, ~ Postcard, ~ Letters, ~ Interlude, ~ Echo,
    ~ Outlook, ~ Weekend, ~ Corner, ~ Journal, ~ Refrain, ~ Impression, ~ Gesture, ~ Musings, ~ *
  light: ~ Morning, ~ Sunday
  dark: ~ Evening, ~ Hours
  vivid: ~ Anthem
themes:
  Calm:
    about: wellness serene tranquil relaxing calming soothing relax
    nouns: Harbor Shore Room Horizon Breath
    ~ Tide: duck-egg dusty-blue porcelain linen slate
    ~ Garden: celadon eucalyptus chalk bone juniper
    ~ Skies: powder ice snow chambray oat
    ~ and Collected: mist sage thistle pearl steel
  Peaceful:
    about: calm light wellness peace harmony still gentle restful
    nouns: Valley Lake Retreat
    ~ Waters: glacier verdigris frost powder denim
    ~ Pasture: pistachio cream duck-egg sage ivory
    ~ Sleep: periwinkle moonlight powder heather pearl
  Quiet:
    about: calm muted minimal silence silent hush whisper subtle
    nouns: Room Street Corner
    ~ House: greige mist chalk stone slate
    ~ Shore: fog bone steel porcelain eucalyptus
    ~ Words: thistle pebble pearl mushroom dusk
  Warm:
    about: cozy warmth toasty glow heat
    nouns: Glow Hearth Embrace Breeze Kitchen
    ~ to the Touch: terracotta honey peach brick cream
    ~ Sunlight: marigold coral butter persimmon maroon
    ~ Clay: clay sand cinnamon linen chestnut
    ~ Coals: paprika amber oxblood apricot rust
  Cool:
    about: calm cold chill chilly breeze
    nouns: Breeze Current Shade Air Depths
    ~ Waters: lagoon sky marine glacier navy
    ~ Shadows: periwinkle teal ice iris indigo
    ~ and Clear: seafoam cerulean frost jade petrol
    ~ Steel: steel powder snow denim gunmetal
  Cheerful:
    about: vibrant joyful upbeat cheery optimistic friendly friend friends friendship
    nouns: Kitchen Hello Tune Bunch Porch
    ~ Company: sunflower coral turquoise cream azure
    ~ Blooms: flamingo yellow apple peach ivory
    ~ Start: tangerine sky primrose white watermelon
  Happy:
    about: cheerful playful vibrant happiness joy smile laughter glad
    nouns: Place Dance Hour Ending Camper
    ~ Go Lucky: yellow hot-pink cyan tangerine lime
    ~ Together: sunflower watermelon spearmint cream azure
    ~ Little Things: primrose pink aqua apricot orchid
    ~ Sunshine: yellow orange sky butter coral
  Energetic:
    about: vibrant sports energy dynamic active lively exciting excited
    nouns: Pulse Sprint Beat Spark Rush
    ~ Start: orange yellow blue scarlet navy
    ~ Rhythm: hot-pink chartreuse violet cyan onyx
    ~ Kick: poppy sunflower turquoise tangerine white
  Playful:
    about: kids vibrant fun whimsical quirky silly play
    nouns: Shapes Doodle Puppy Parade Wink
    ~ Blocks: coral sunflower turquoise iris cream
    ~ Pop: bubblegum lime azure lemon violet
    ~ Stripes: tangerine pink jade butter cobalt
  Romantic:
    about: beauty romance tender darling amour date honeymoon prom
    nouns: Letter Dinner Getaway Gesture Waltz
    Hopeless ~: rose blush burgundy seashell rosewood
    ~ Roses: peony raspberry petal sage wine
    ~ Novel: mauve dusty-rose champagne plum pearl
    Old ~: crimson blush rose-gold oxblood cream
  Love:
    about: romantic warm heart hearts kiss lovely crush affection
    nouns: Song Note Poem Potion Birds
    Young ~: strawberry pink petal cherry flamingo
    Lasting ~: crimson rose oxblood blush cream
    ~ at First Sight: raspberry coral peach berry seashell
  Passionate:
    about: bold romantic warm passion desire intense tango flamenco
    nouns: Tango Kiss Flame
    ~ Embrace: cherry oxblood scarlet black rose
    ~ Dance: red magenta orange wine mango
    ~ Words: ruby plum strawberry aubergine blush
  Dreamy:
    about: pastel dream dreams daydream reverie hazy sleep
    nouns: Haze Clouds Skies Drift Lullaby
    ~ Afternoon: lavender ballet baby-blue moonlight periwinkle
    ~ Horizon: peach lilac periwinkle seashell wisteria
    ~ Waters: glacier lavender mint petal cornflower
    ~ Twilight: wisteria pink dusk powder indigo
  Ethereal:
    about: dreamy light airy angel angelic heaven heavenly delicate
    nouns: Veil Glow Wings
    ~ Light: moonlight ice petal white periwinkle
    ~ Gold: champagne ivory powder gold thistle
    ~ Air: glacier thistle dew snow dusty-blue
  Cozy:
    about: warm interiors cosy snug comfort comfy hygge homey
    nouns: Blanket Nook Sweater Fireside Socks
    ~ Corner: caramel cream cinnamon latte chocolate
    ~ Knits: oat terracotta taupe linen walnut
    ~ Lodge: rust spruce honey parchment bark
    ~ Quilt: rosewood camel blush cocoa ivory
  Fresh:
    about: health refreshing crisp zesty new
    nouns: Start Laundry Greens Picks Breeze
    Garden ~: apple sprout white turquoise leaf
    ~ Zest: lime lemon mint ivory jade
    ~ Splash: aqua mint snow sky teal
    Market ~: spearmint coral dew primrose emerald
  Clean:
    about: fresh minimal light pure clear hygiene soap laundry cleaning
    nouns: Sheets Lines Start
    Squeaky ~: sky white ice cerulean platinum
    ~ Kitchen: mint snow verdigris mist gunmetal
    ~ Page: snow azure fog white navy
  Elegant:
    about: luxury fashion elegance sophisticated refined classy graceful chic
    nouns: Soiree Script Salon Lines Gown
    Quietly ~: champagne charcoal taupe ivory brass
    ~ Dinner: navy gold pearl steel midnight
    ~ Silk: mauve aubergine pearl rose-gold mushroom
    ~ Address: pine bone brass onyx eucalyptus
  Bold:
    about: vibrant modern strong daring striking loud brave confident courage
    nouns: Move Type Statement Stroke Idea
    Big and ~: red sunflower black cobalt white
    ~ Print: fuchsia orange indigo yellow chalk
    ~ Headline: vermilion petrol marigold ivory onyx
    ~ Choice: ultramarine hot-pink chartreuse midnight snow
  Powerful:
    about: bold dark power strength dramatic drama epic hero
    nouns: Voice Engine Stance
    ~ Presence: crimson black gold graphite ivory
    ~ Current: cobalt midnight scarlet silver snow
    ~ Finale: purple onyx amber garnet bone
  Moody:
    about: dark brooding somber atmospheric sultry
    nouns: Blooms Skies Study Portrait Room
    ~ Florals: wine spruce rosewood onyx mauve
    ~ Coast: storm petrol steel ink pebble
    ~ Interior: pine cognac charcoal taupe oxblood
    ~ Twilight: dusk aubergine heather midnight dusty-rose
  Mysterious:
    about: dark mystery enigma secret shadow hidden
    nouns: Stranger Door Island Letter Fog
    ~ Visitor: grape midnight peacock heather nightshade
    ~ Woods: hunter dusk juniper black lichen
    ~ Affair: aubergine brass indigo onyx mulberry
  Nostalgic:
    about: vintage muted nostalgia memory memories sentimental childhood
    nouns: Snapshot Postcard Tune Summer Attic
    ~ Album: tan verdigris parchment terracotta sepia
    ~ Wallpaper: dusty-rose straw sage cream mocha
    ~ Seaside: chambray salmon vanilla duck-egg driftwood
  Serious:
    about: finance formal sober authority solemn
    nouns: Matter Suit Talk Reading Intent
    ~ Business: navy slate platinum charcoal steel
    ~ Study: oxblood graphite bone ink stone
    ~ Money: pine gunmetal pebble onyx juniper
  Sad:
    about: moody muted cool sadness melancholy sorrow lonely tears gloomy depression alone
    nouns: Song Goodbye Letter Window
    ~ Rain: slate dusty-blue fog storm ink
    ~ Violets: heather storm silver dusk charcoal
    ~ Monday: pewter steel platinum graphite juniper
  Angry:
    about: bold dark anger rage fury fierce danger aggressive hate war hell pain devil demon
    nouns: Words Sky Sparks
    ~ Outburst: red black vermilion oxblood crimson
    ~ Hornet: scarlet onyx marigold garnet smoke
    ~ Storm: crimson graphite burnt-orange black ash
  Hopeful:
    about: cheerful light fresh hope optimism uplifting positive faith
    nouns: Start Horizon Sign
    ~ Dawn: primrose sky peach ivory cornflower
    ~ Shoots: sprout butter jade white glacier
    ~ Promise: apricot seafoam cream rose verdigris
  Soft:
    about: calm pastel light gentle tender softness fluffy
    nouns: Touch Focus Landing Pillow
    ~ Spoken: blush linen duck-egg pearl mauve
    ~ Cotton: powder petal ivory thistle fog
    ~ Glow: peach cream celadon seashell latte
  Cute:
    about: playful pastel kids kawaii adorable sweet girly pretty
    nouns: Stickers Kitten Bow Charm
    ~ as a Button: pink mint butter lavender petal
    Too ~: bubblegum baby-blue cotton-candy white wisteria
    ~ Bunny: melon ballet cream aqua cocoa
  Feminine:
    about: romantic beauty girl woman lady mother mom
    nouns: Touch Grace Charm
    Softly ~: blush rose seashell mauve berry
    Boldly ~: raspberry peach ballet plum coral
    Simply ~: rose-gold petal dusty-rose ivory taupe
  Masculine:
    about: serious dark man men gentleman rugged father dad
    nouns: Cut Cologne Study
    Classic ~: navy cognac pebble charcoal slate
    Ruggedly ~: army walnut khaki onyx rust
    Sharply ~: gunmetal oxblood silver black camel
  Wild:
    about: energetic bold adventure adventurous free freedom crazy
    nouns: Ride Side Child Country
    ~ at Heart: burnt-orange peacock mustard espresso berry
    ~ Trail: moss rust sand pine amber
    Running ~: magenta lime orange indigo turquoise
  Spooky:
    about: mysterious dark creepy eerie haunted ghost scary fear nightmare
    nouns: House Tale Attic Woods
    ~ Fog: juniper onyx lichen dusk mist
    ~ Season: grape pumpkin black pear smoke
    ~ Manor: aubergine ash bone ink heather
  Zen:
    about: calm natural minimal wellness meditation mindful balance mindfulness
    nouns: Stones Temple Path Pond
    Raked ~ Garden: pebble moss chalk stone charcoal
    ~ Bamboo: matcha oat ivory umber celadon
    ~ Water: eucalyptus mist sand porcelain spruce
  Serene:
    about: calm light wellness serenity tranquility stillness
    nouns: Lake Shore Sky
    ~ Waters: powder duck-egg frost chambray linen
    ~ Retreat: celadon ivory eucalyptus mist oat
    ~ Twilight: periwinkle thistle ice steel pearl
  Melancholy:
    about: moody muted wistful sorrow heartbreak longing
    nouns: Waltz Window Song
    Sweet ~: heather slate dusty-rose fog ink
    ~ Shore: steel juniper pebble storm mist
    Autumn ~: driftwood dusk khaki charcoal rosewood
  Lonely:
    about: moody cool loneliness solitude alone empty lost
    nouns: Road Lighthouse Shore
    ~ Streetlight: navy honey slate midnight fog
    ~ Beach: dusty-blue greige mist storm bone
    ~ Room: pewter gunmetal platinum heather ink
  Whimsical:
    about: playful dreamy whimsy wonderland wonder imagination curious
    nouns: Teacups Garden Carousel
    ~ Tea Party: lilac spearmint coral butter teal
    ~ Woods: verdigris peony mustard plum cream
    ~ Balloons: flamingo periwinkle mango mint iris
  Sweet:
    about: pastel romantic sweetness sugary sweetie
    nouns: Treat Talk Tooth
    ~ Nothings: ballet peach ivory rose mint
    ~ Shop: pink butter aqua petal strawberry
    ~ and Simple: melon vanilla lilac seashell mocha
  Joyful:
    about: cheerful vibrant joy bliss delight celebrate
    nouns: Noise Chorus Dance
    ~ Burst: marigold hot-pink turquoise cream violet
    ~ Garden: coral lemon jade pink ivory
    ~ Reunion: tangerine azure primrose watermelon white
  Electric:
    about: neon energetic voltage techno edm
    nouns: Pulse Avenue Current
    ~ Surge: electric-blue neon-cyan midnight neon-yellow snow
    ~ Dance Floor: neon-purple neon-pink black electric-blue neon-mint
    ~ Citrus: acid-green cobalt neon-orange onyx white
  Hot:
    about: warm bold heat heatwave sizzling scorching
    nouns: Spell Pursuit Pavement
    Blazing ~: scarlet orange yellow garnet vermilion
    ~ Tropics: hot-pink tangerine red mango wine
    ~ Coals: vermilion black amber crimson butter
  Anxious:
    about: moody anxiety panic stress nervous tension
    nouns: Wait Pulse Night
    ~ Static: citron charcoal dusk ash vermilion
    ~ Waiting Room: lichen storm maroon fog onyx
    ~ and Awake: heather ink pear slate bone
  Lazy:
    about: calm muted sleepy tired drowsy slow
    nouns: Hammock River Brunch
    ~ Afternoon: straw duck-egg linen latte steel
    ~ Lie-In: powder oat ivory mauve taupe
    ~ Summer: peach sage cream chambray hazel
