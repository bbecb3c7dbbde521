patterns:
  any: ~ Shop, ~ Counter, ~ Time, ~ Menu, ~ Label, ~ Lover, ~ Tasting, ~ for Two, ~ Craving,
    ~ Recipe, ~ Stand, ~ Cart, ~ Tray, ~ Special, ~ Break, ~ Notes, ~ Club, ~ Corner, ~ Stall,
    ~ Sampler, ~ Poster, ~ Still Life, ~ to Go, ~ to Share, House ~, Sunday ~, Homemade ~,
    Signature ~
  light: Afternoon ~
  dark: Late-Night ~
  vivid: ~ Fair
themes:
  Coffee:
    about: cozy warm food hospitality espresso latte cappuccino mocha cafe barista
    nouns: Break Roaster Beans Date Cart Grounds
    Fresh-Brewed ~: mocha espresso latte cream toffee
    ~ with Milk: latte linen camel cocoa beige
    Dark Roast ~: chocolate caramel espresso chestnut oat
    Corner ~ Bar: walnut tan spruce ivory espresso
  Tea:
    about: calm cozy food chai teatime oolong teapot
    nouns: Garden Caddy Room Leaves
    Steeped ~: toffee cream cognac honey bark
    Garden ~: lichen straw moss ivory hazel
    ~ in Good China: dusty-rose duck-egg ivory caramel mocha
  Matcha:
    about: calm natural food pistachio
    nouns: Whisk Bowl Latte
    Whisked ~: matcha pistachio moss cream army
    ~ Mochi: pistachio ballet ivory avocado rosewood
    ~ Ceremony: avocado charcoal oat sprout walnut
  Chocolate:
    about: cozy warm food cocoa cacao brownie fudge truffle
    nouns: Box Bar Swirl Factory
    Melted ~: chocolate toffee espresso cocoa vanilla
    ~ Truffles: espresso gold chestnut cream garnet
    Mint ~ Thins: chocolate mint mocha ivory verdigris
    ~ and Berries: cocoa peony chocolate seashell raspberry
  Caramel:
    about: cozy warm food toffee butterscotch maple syrup
    nouns: Swirl Drizzle Square
    Salted ~ Sauce: caramel vanilla cognac honey chocolate
    ~ Custard: wheat toffee ivory ginger chestnut
    ~ Tin: caramel petrol cream camel espresso
  Vanilla:
    about: light neutral food cream creamy milk custard butter
    nouns: Pod Scoop Sugar
    Plain ~: vanilla ivory wheat latte cream
    ~ Bean Specks: cream espresso oat butter hazel
    ~ Frosting: vanilla blush white tan duck-egg
  Honey:
    about: warm natural food honeycomb amber nectar
    nouns: Jar Drizzle Dipper
    Raw ~: honey amber butter toffee chocolate
    Wildflower ~: marigold cream sage ochre umber
    Milk and ~ Toast: wheat ivory gold caramel linen
  Candy:
    about: playful vibrant kids food sweets sweet sugar lollipop gummy jellybean licorice
    nouns: Jar Wrapper Stripe Necklace
    Penny ~: hot-pink aqua lemon orchid tangerine
    Spun ~: cotton-candy baby-blue lavender petal bubblegum
    Sour ~: lime strawberry yellow cyan violet
    Peppermint ~: strawberry mint white pink turquoise
  Bubblegum:
    about: playful pastel kids gum gumball
    nouns: Pop Machine Bubble
    Big Pink ~: bubblegum cotton-candy hot-pink petal aqua
    Blue ~: sky pink white orchid glacier
    ~ Jar: pink primrose spearmint wisteria watermelon
  Ice Cream:
    about: playful pastel food gelato sorbet sundae sherbet icecream popsicle milkshake
    nouns: Truck Cone Parlor
    Neapolitan ~: pink vanilla cocoa ballet tan
    Three Scoops of ~: mint peony butter lavender wheat
    Pistachio ~: pistachio cream melon mocha rose
  Cake:
    about: playful food cupcake dessert frosting icing pastry donut
    nouns: Stand Slice Tin
    Frosted ~: pink cream aqua caramel petal
    Red Velvet ~: crimson ivory oxblood blush cocoa
    Lemon Layer ~: primrose ivory lilac wheat rose
  Macaron:
    about: pastel elegant food macarons macaroon patisserie marshmallow
    nouns: Box Tower Shell
    Parisian ~: ballet pistachio lavender vanilla peach
    Raspberry ~: rose cream celadon raspberry latte
    Violet ~: lilac duck-egg ivory gold mauve
  Bakery:
    about: cozy warm food bread toast cookie cookies croissant biscuit baking wheat pretzel sandwich
    nouns: Window Basket Apron
    Village ~: wheat toffee cream chestnut tan
    French ~: caramel dusty-blue ivory honey navy
    Pink Box ~: blush camel vanilla cocoa rose
  Spice:
    about: warm earthy food spices cinnamon curry turmeric saffron ginger
    nouns: Rack Route Bazaar
    Ground ~: paprika mustard cinnamon olive mahogany
    Baking ~: cinnamon oat ginger chocolate brick
    ~ Stall: marigold maroon burnt-orange avocado plum
  Chili:
    about: bold warm food spicy pepper salsa taco barbecue bbq
    nouns: Oil Flakes Cook-Off
    Red Hot ~: red orange oxblood leaf marigold
    Smoked ~: paprika charcoal ginger mahogany parchment
    ~ and Lime: scarlet lime cream ivy sunflower
  Wine:
    about: elegant moody hospitality merlot bordeaux cabernet sangria
    nouns: Cellar List Glass Country
    Full-Bodied ~: burgundy cranberry oxblood champagne rosewood
    ~ and Cork: wine tan cream olive aubergine
    Chilled Pink ~: dusty-rose seashell berry straw salmon
  Champagne:
    about: elegant luxury light prosecco bubbly sparkling
    nouns: Toast Flute Tower
    Vintage ~: champagne gold ivory latte bronze
    ~ on Ice: straw hunter cream brass onyx
    Blushing ~: blush champagne rose-gold pearl taupe
  Cocktail:
    about: playful hospitality cocktails bar drinks spritz martini gin vodka tequila
    nouns: Hour Shaker Lounge
    Bitter Orange ~: persimmon apricot cherry cream peacock
    Beach ~: turquoise mango flamingo lime ivory
    Speakeasy ~: amber pine garnet onyx champagne
  Whiskey:
    about: moody warm luxury whisky bourbon cognac rum tobacco
    nouns: Barrel Glass Cask
    Aged ~: cognac amber espresso caramel parchment
    ~ on the Rocks: toffee charcoal honey fog black
    Highland ~: ginger hunter oat mahogany brass
  Beer:
    about: warm hospitality brewery ale pub lager hops
    nouns: Garden Hall Mat
    Cold ~: amber cream sunflower cognac espresso
    Hoppy ~: honey avocado parchment forest copper
    Craft ~: marigold petrol vanilla brick onyx
  Sushi:
    about: fresh food sashimi wasabi salmon seafood ramen
    nouns: Roll Bar Box
    Salmon ~: salmon hunter ivory matcha coral
    Tuna ~: cranberry onyx chalk pear tan
    ~ with Ginger: blush indigo wheat persimmon porcelain
  Pizza:
    about: warm cheerful food pasta tomato pizzeria trattoria
    nouns: Oven Slice Night
    Margherita ~: tomato leaf cream honey brick
    Wood-Fired ~: paprika wheat charcoal olive ivory
    Takeout ~: red sunflower holly white toffee
  Burger:
    about: bold warm food fries ketchup mustard takeaway snack
    nouns: Joint Stand Basket
    Drive-In ~: red sunflower ivory chestnut apple
    Double Cheese ~: marigold chocolate tomato wheat leaf
    Gourmet ~: mustard charcoal brick oat avocado
  Breakfast:
    about: cheerful warm food brunch eggs pancakes cereal bacon waffle
    nouns: Tray Table Club
    Sunny-Side ~: sunflower white toffee brick powder
    Pancake ~: honey cream indigo cognac butter
    ~ in Bed: apricot linen mocha strawberry ivory
  Salad:
    about: fresh natural food health vegetable vegetables vegan veggie vegetarian healthy cucumber broccoli spinach lettuce
    nouns: Bowl Days Bar
    Green ~: apple sprout leaf ivory forest
    Garden ~: grass tomato primrose dew tangerine
    Beet ~: berry matcha cream ivy amber
  Soda:
    about: playful retro food cola fizzy pop
    nouns: Fountain Can Float
    Orange ~: orange cream azure mango navy
    Cherry ~ Bottle: red espresso ivory glacier caramel
    Cream ~: aqua vanilla flamingo lime teal
  Cinnamon:
    about: cozy warm food nutmeg clove chai
    nouns: Swirl Bun Quills
    Ground ~: cinnamon ginger chocolate vanilla sienna
    ~ and Apples: cinnamon brick cream honey olive
    Iced ~ Roll: toffee ivory tan chestnut champagne
  Gingerbread:
    about: cozy warm food molasses
    nouns: Village Dough Tin
    Iced ~: toffee ivory cherry chestnut holly
    ~ from the Oven: cinnamon wheat chocolate ginger cream
    ~ with Gumdrops: caramel pink mint white cranberry
  Cookie:
    about: cozy food cookies biscuit shortbread oatmeal
    nouns: Jar Tin Crumbs
    Chocolate Chip ~ Batch: tan chocolate cream caramel mocha
    Frosted ~: wheat pink ivory baby-blue toffee
    ~ and Milk: camel snow espresso powder oat
  Cupcake:
    about: playful pastel food cupcakes sprinkles muffin
    nouns: Swirl Wrapper Tower
    Frosted ~: pink mint vanilla lilac cocoa
    Red Velvet ~: crimson ivory ballet chocolate rose
    Lemon ~: butter baby-blue white peach honey
  Donut:
    about: playful food donuts doughnut
    nouns: Glaze Box Dozen
    Sprinkled ~: bubblegum wheat aqua ivory chocolate
    Maple ~: caramel vanilla cocoa honey pink
    Jelly ~: raspberry sand snow ginger plum
  Cotton Candy:
    about: pastel playful dreamy candyfloss
    nouns: Swirl Cone Puff
    Spun ~: cotton-candy baby-blue petal lavender bubblegum
    ~ Skies: pink periwinkle peach ice lilac
    Boardwalk ~: bubblegum aqua white butter wisteria
  Lemonade:
    about: cheerful fresh food
    nouns: Pitcher Jar Straw
    Ice-Cold ~: lemon ivory mint primrose lime
    Rosy ~: pink butter watermelon petal yellow
    ~ on the Porch: primrose sky white apple honey
  Almond:
    about: neutral cozy food nut nuts hazelnut pecan peanut praline
    nouns: Shell Brittle Croissant
    Blanched ~ Flakes: champagne toffee ivory tan walnut
    ~ Grove: latte sage ballet linen mocha
    Candied ~: caramel cream chestnut wheat espresso
  Pistachio:
    about: pastel natural food pistachios
    nouns: Shell Gelato Baklava
    Shelled ~: pistachio oat avocado mauve cream
    ~ and Rosewater: pistachio peony ivory matcha rosewood
    ~ Praline: matcha chocolate vanilla sprout caramel
  Tomato:
    about: warm fresh food tomatoes marinara gazpacho
    nouns: Vine Soup Crate
    ~ and Basil: tomato leaf ivory brick forest
    Heirloom ~ Mix: poppy marigold avocado maroon cream
    Slow-Roasted ~: paprika olive wheat oxblood persimmon
  Seafood:
    about: fresh food lobster crab shrimp oysters
    nouns: Platter Shack Boil
    Steamed ~: tomato navy ivory lemon powder
    ~ on Ice: salmon glacier snow slate coral
    Dockside ~: vermilion sand teal cream walnut
