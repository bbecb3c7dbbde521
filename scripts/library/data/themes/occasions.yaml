patterns:
  any: ~ Invitation, ~ Day, ~ Album, ~ Keepsake, ~ Weekend, ~ Snapshot, ~ Plans, ~ Memento,
    ~ Moment, ~ Card, ~ Banner, ~ Poster, ~ Stationery, ~ Scrapbook, ~ Notes, ~ Portrait,
    ~ Guestbook, ~ Program, ~ Ribbon, ~ Table, ~ Story, ~ Diary, ~ Announcement, ~ Moodboard,
    ~ Souvenir, ~ Photos, ~ in *
  light: ~ Morning, ~ Afternoon
  dark: ~ Evening, ~ Lanterns
themes:
  Wedding:
    about: romantic elegant light marriage bride ceremony vows engagement
    nouns: Vows Bouquet Toast Bells Veil Waltz
    Garden ~: blush sage ivory dusty-rose juniper
    Classic ~: champagne gold ivory blush taupe
    Seaside ~: dusty-blue blush pearl powder navy
    Vineyard ~: dusty-rose burgundy linen eucalyptus rose-gold
    Spring ~: lilac celadon ivory ballet eucalyptus
    Summer ~: peach coral ivory butter sage
    Autumn ~: terracotta champagne olive ochre maroon
    Winter ~: snow pine gold mist cranberry
  Bridal:
    about: romantic light fashion bride bridesmaid wedding lace
    nouns: Suite Lace Satin Shower
    ~ Silk: champagne blush ivory rose-gold mushroom
    ~ Posy: ballet celadon white peony eucalyptus
    ~ Party: mauve thistle pearl dusty-rose heather
  Birthday:
    about: playful cheerful kids balloons celebration presents
    nouns: Balloons Candles Wish Surprise
    Happy ~: hot-pink yellow cyan violet ivory
    ~ Sprinkles: pink baby-blue butter mint strawberry
    ~ Bunting: poppy sunflower azure cream spearmint
  Party:
    about: energetic playful vibrant entertainment celebrate celebration confetti fiesta dance
    nouns: Streamers Hats Playlist Dress
    ~ Confetti: hot-pink yellow turquoise violet tangerine
    House ~: fuchsia electric-blue nightshade neon-yellow neon-purple
    Pool ~: aqua flamingo lemon azure white
  Baby:
    about: calm pastel kids newborn infant shower lullaby baptism christening
    nouns: Blanket Booties Steps Shower
    Hello ~: baby-blue ballet butter mint ivory
    ~ Boy: baby-blue powder snow chambray vanilla
    Sweet ~ Girl: ballet pink petal lilac cream
    Sleeping ~: duck-egg oat ivory blush greige
  Graduation:
    about: serious education diploma graduate college commencement
    nouns: Cap Gown Tassel
    ~ Honors: navy gold ivory sapphire pebble
    ~ Hall: maroon honey parchment onyx stone
    ~ Lawn: forest gold chalk charcoal sage
  Anniversary:
    about: romantic elegant luxury jubilee
    nouns: Dinner Toast Roses
    Golden ~: gold champagne ivory bronze espresso
    Ruby ~: ruby blush rose-gold oxblood pearl
    Silver ~: silver dusty-blue snow pewter ink
  Picnic:
    about: cheerful fresh food gingham park basket
    nouns: Basket Blanket Hamper
    Gingham ~: tomato ivory grass wheat sky
    ~ in the Park: apple primrose watermelon cream fern
    Riverside ~: chambray straw sage ivory salmon
  Festival:
    about: energetic vibrant entertainment concert gig
    nouns: Stage Wristband Flags Crowd
    ~ Season: fuchsia tangerine turquoise sunflower grape
    Desert ~: coral mango orchid sand teal
    Folk ~: paprika mustard peacock cream berry
  Carnival:
    about: playful vibrant entertainment funfair fair carousel parade samba
    nouns: Ride Mask Drums Tickets
    ~ Feathers: fuchsia yellow lagoon orange purple
    ~ Carousel: strawberry aqua cream gold teal
    Street ~: kelly sunflower blue scarlet hot-pink
  Circus:
    about: playful bold retro entertainment clown acrobat
    nouns: Tent Poster Ring Parade
    Big Top ~: red sunflower cerulean ivory navy
    Traveling ~: brick teal parchment mustard espresso
    ~ Clown: scarlet yellow turquoise purple white
  Camping:
    about: natural earthy travel outdoors outdoor camp hiking tent scout
    nouns: Trail Stove Map Lantern
    Lakeside ~: spruce burnt-orange sand denim bark
    ~ Gear: army pumpkin khaki cream charcoal
    Wild ~: forest amber navy moss oat
  Fireworks:
    about: energetic dark sparkler sparks rocket
    nouns: Finale Display Burst
    Harbor ~: midnight mango hot-pink cyan butter
    Golden ~: amber black butter scarlet indigo
    Distant ~: nightshade orchid coral iris primrose
  Memorial:
    about: serious muted funeral sympathy remembrance mourning grief
    nouns: Lilies Garden Wreath
    Quiet ~: charcoal ash chalk heather pebble
    ~ Stone: slate sage porcelain stone ink
    ~ Poppies: onyx crimson bone smoke army
