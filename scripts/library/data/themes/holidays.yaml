patterns:
  any: ~ Table, ~ Card, ~ Ribbon, ~ Wishes, ~ Garland, ~ Treats, ~ Gathering, ~ Spirit, ~ Window,
    ~ Greetings, ~ Invitation, ~ Banner, ~ Keepsake, ~ Supper, ~ Traditions, ~ Memories, ~ Market,
    ~ Decorations, ~ Postcard, ~ Poster, ~ Album, ~ Visit, ~ Kitchen, ~ Doorway, ~ Stories,
    ~ at Home, ~ Centerpiece, ~ in *
  light: ~ Morning
  dark: ~ Evening, ~ by Candlelight
  vivid: ~ Parade, ~ Cheer
themes:
  Christmas:
    about: cozy cheerful xmas noel yule santa merry december holiday mistletoe
    nouns: Eve Carol Stocking Market Wreath Cracker
    Classic ~: cherry holly ivory gold forest
    ~ Tree Lights: forest crimson honey leaf garnet cream
    Candy Cane ~: red kelly snow mint crimson
    Old-Fashioned ~: cranberry pine parchment sage brass
  Holiday:
    about: cheerful festive christmas tinsel gift
    nouns: Cheer Lights Party Sweater
    ~ Homecoming: crimson pine cream gold oxblood
    ~ Sparkle: gold emerald champagne ruby hunter
    ~ Wrapping: red jade ballet ivory pine
  Halloween:
    about: mysterious bold spooky october trick treat costume
    nouns: Lantern Costume Moon Mischief Parade
    ~ Pumpkins: orange black purple marigold aubergine
    ~ Potion: purple lime orange onyx grape
    Old ~: pumpkin onyx parchment rust mustard
    ~ Candy: tangerine nightshade yellow amethyst ivory
  Easter:
    about: cheerful pastel bunny eggs spring chick
    nouns: Basket Bonnet Parade Sunday Brunch
    Painted ~ Eggs: lilac butter mint ballet baby-blue
    ~ Tulips: pink primrose sprout lavender ivory
    ~ Chicks: primrose glacier peach ivory wisteria
  Valentine:
    about: romantic valentines hearts cupid february sweetheart
    nouns: Roses Letter Kiss Bouquet
    Be My ~: cherry pink petal strawberry garnet
    ~ Hearts: flamingo raspberry ballet white hot-pink
    ~ Chocolates: crimson blush chocolate rose cream
  Thanksgiving:
    about: cozy warm earthy turkey gratitude feast november
    nouns: Feast Pie Supper Parade
    ~ Dinner: pumpkin cranberry wheat walnut olive
    ~ Gourds: ginger sage cream rust umber
    ~ Corn: mustard chestnut parchment paprika espresso
  New Year:
    about: elegant luxury countdown celebration years eve
    nouns: Toast Countdown Confetti
    ~ at Midnight: gold black champagne bronze graphite
    ~ Sparklers: midnight honey silver ivory sapphire
    ~ Bubbles: rose-gold onyx champagne gold pearl
  Lunar New Year:
    about: bold warm chinese lantern lucky tet
    nouns: Lanterns Parade Feast
    Lucky ~: red gold crimson marigold oxblood
    ~ Blossom: cherry peony honey cream garnet
    ~ Dragon: scarlet jade sunflower maroon vanilla
  Diwali:
    about: vibrant jewel warm deepavali rangoli diya
    nouns: Lamps Sweets Silk
    ~ Lights: marigold magenta grape orange butter
    ~ Rangoli: fuchsia sunflower teal tangerine indigo
    ~ Glow: amber garnet gold vermilion aubergine
  Hanukkah:
    about: elegant cool chanukah menorah dreidel
    nouns: Candles Gelt Song
    ~ Lights: cobalt silver snow gold navy
    ~ Menorah: sapphire honey ivory powder midnight
    Snowy ~: cornflower platinum white denim steel
  Eid:
    about: elegant jewel ramadan crescent iftar
    nouns: Lanterns Feast Sweets
    ~ Crescent: emerald gold ivory hunter sand
    ~ Moon: navy gold peacock champagne plum
    ~ Dates: chestnut verdigris cream brass blush
  Holi:
    about: playful vibrant energetic gulal powder
    nouns: Dance Clouds Splash
    ~ Powder: hot-pink yellow cyan violet lime
    ~ Crowd: fuchsia tangerine turquoise sunflower purple
    ~ Haze: bubblegum primrose aqua orchid apricot
  Shamrock:
    about: fresh cheerful patrick patricks clover lucky irish st
    nouns: Parade Charm Hill
    Lucky ~: kelly gold holly sprout hunter
    ~ and Ginger: leaf tangerine ivory forest apple
    ~ Patch: grass mint emerald dew ivy
  Mardi Gras:
    about: playful jewel bold masquerade beads orleans
    nouns: Mask Parade Feathers
    ~ Beads: purple sunflower kelly grape gold
    ~ Ball: grape gold emerald nightshade orchid
    ~ Cake: amethyst yellow jade cream purple
  Americana:
    about: bold nostalgic patriotic usa america american independence flag fourth
    nouns: Parade Bunting Porch
    Star-Spangled ~: red navy white cobalt powder
    ~ Quilt: brick denim cream navy tan
    Roadside ~: cherry sky ivory sapphire honey
  Day of the Dead:
    about: vibrant bold muertos calavera skull ofrenda
    nouns: Altar Parade Candles
    ~ Marigolds: marigold magenta onyx orange purple
    ~ Banners: hot-pink turquoise yellow grape tangerine
    ~ Sugar Skulls: fuchsia ivory black lagoon amber
  Kwanzaa:
    about: bold warm kinara juneteenth
    nouns: Candles Feast Cloth
    Seven Days of ~: red kelly black sunflower cream
    ~ Harvest: holly paprika marigold espresso wheat
    Woven ~: marigold crimson emerald onyx orange
  Oktoberfest:
    about: cheerful hospitality bavaria germany german munich
    nouns: Stein Tent Band
    Bavarian ~: azure white amber navy toffee
    ~ Dirndl: forest cranberry cream camel walnut
    Golden ~: honey cerulean ivory cognac moss
