patterns:
  any: ~ Tale, ~ Dance, ~ Song, ~ Parade, ~ Study, ~ Portrait, ~ Kingdom, ~ Legend, ~ Fable,
    ~ Sketch, ~ Print, ~ Motif, ~ Mask, ~ Charm, ~ Emblem, ~ Lore, ~ Trail, ~ Hideaway, ~ Sighting,
    ~ Tapestry, ~ Mural, ~ Chronicle, Little ~, The Last ~, Curious ~, Follow the ~, ~ in *
  light: ~ at Dawn, Gentle ~
  dark: ~ at Dusk, ~ Shadow
  vivid: ~ Costume, Dazzling ~
themes:
  Peacock:
    about: jewel elegant plumage feather feathers
    nouns: Fan Throne Quill
    Proud ~: peacock cobalt emerald gold indigo
    ~ Eye: teal purple turquoise bronze midnight
    ~ Room: petrol brass jade hunter pear
  Flamingo:
    about: playful warm flamingos
    nouns: Flock Feather Float
    Wading ~: flamingo aqua ballet coral teal
    ~ Plumes: salmon watermelon seashell pink onyx
    Lawn ~: hot-pink jade petal primrose pine
  Parrot:
    about: vibrant playful macaw toucan bird birds hummingbird
    nouns: Feather Perch Talk
    Scarlet ~: scarlet yellow blue kelly navy
    Green ~: lime turquoise mango holly coral
    Blue and Gold ~: azure sunflower onyx ivory emerald
  Butterfly:
    about: dreamy playful butterflies moth wings dragonfly
    nouns: Wing House Net
    Monarch ~: orange onyx marigold ivory rust
    Morpho ~: azure ultramarine aqua espresso ice
    Garden ~: lilac primrose pink spearmint iris
  Bee:
    about: warm bold bees bumblebee hive beehive
    nouns: Hive Keeper Line
    Busy ~: sunflower onyx butter amber ivory
    ~ in Clover: honey wisteria fern cream bark
    Queen ~: gold espresso marigold vanilla toffee
  Fox:
    about: warm earthy woodland squirrel deer owl
    nouns: Den Trot Cub
    Quick Red ~: burnt-orange cream espresso ginger rust
    ~ in the Ferns: pumpkin forest oat moss walnut
    ~ in Snow: copper snow slate fog charcoal
  Tiger:
    about: bold warm leopard lion cheetah animal cat giraffe
    nouns: Stripes Cub Eye
    Bengal ~: orange black ivory amber cognac
    ~ in Tall Grass: ochre espresso wheat olive caramel
    Jungle ~: tangerine pine onyx cream emerald
  Mermaid:
    about: dreamy cool siren mermaids
    nouns: Scales Lagoon Pearl Cove
    Shimmering ~: turquoise wisteria seafoam teal lilac
    ~ Grotto: lagoon purple aqua navy orchid
    ~ Shells: seafoam ballet pearl periwinkle verdigris
  Unicorn:
    about: dreamy pastel playful kids unicorns pony
    nouns: Mane Sparkle Wish
    Rainbow ~: cotton-candy lavender baby-blue butter mint
    ~ Magic: bubblegum wisteria aqua white orchid
    Golden ~: lilac gold petal glacier pink
  Fairy:
    about: dreamy pastel fairytale pixie fae elf enchanted storybook
    nouns: Ring Wings Lights Garden
    Flower ~: ballet sprout lilac ivory rose
    Woodland ~: fern wisteria butter pine celadon
    Twilight ~: periwinkle orchid champagne indigo glacier
  Princess:
    about: romantic pastel kids tiara ballerina ballet doll
    nouns: Gown Tiara Tower
    ~ Ball: pink gold petal orchid lavender
    Ice ~: baby-blue lavender snow silver cornflower
    Dancing ~: ballet rose champagne white mauve
  Dragon:
    about: bold mysterious dragons phoenix myth mythical
    nouns: Scale Hoard Egg
    Fire ~: crimson amber black vermilion oxblood
    Emerald ~: emerald gold hunter lime bark
    Storm ~: indigo teal silver onyx amethyst
  Magic:
    about: mysterious dreamy magical fantasy wizard spell mystic mystical tarot
    nouns: Spell Lantern Trick Hour
    Old ~: purple gold midnight amethyst champagne
    ~ Potion: violet turquoise magenta nightshade lilac
    Forest ~: emerald grape primrose hunter wisteria
  Witch:
    about: mysterious dark witchy witchcraft coven occult potion
    nouns: Brew Hat Garden
    Midnight ~: aubergine black amethyst moss silver
    Hedge ~: army plum ochre espresso bone
    Wicked ~: lime grape onyx ivy purple
  Vampire:
    about: dark mysterious blood dracula horror death evil
    nouns: Castle Cape Kiss
    Thirsty ~: crimson black oxblood red platinum
    ~ Ball: garnet aubergine brass onyx pearl
    Pale ~: burgundy ash ink porcelain dusk
  Zombie:
    about: moody muted undead monster apocalypse rotten
    nouns: Walk Movie Horde
    Shuffling ~: lichen oxblood army pear charcoal
    Comic ~: apple plum rose onyx khaki
    ~ Town: olive smoke maroon bone bark
  Alien:
    about: neon mysterious ufo toxic slime radioactive poison acid
    nouns: Signal Planet Visitor
    Glowing ~: acid-green black purple neon-green gunmetal
    ~ Saucer: neon-mint silver midnight teal lime
    ~ Jungle: chartreuse magenta nightshade turquoise grape
  Dinosaur:
    about: playful earthy kids dino jurassic reptile lizard frog turtle
    nouns: Egg Tracks Bones
    Friendly ~: apple tangerine teal vanilla ivy
    ~ Dig: tan moss bone rust umber
    ~ Pajamas: verdigris mustard navy terracotta chalk
  Pirate:
    about: bold vintage pirates treasure buccaneer shipwreck
    nouns: Map Flag Cove
    ~ Captain: crimson black gold parchment walnut
    ~ Ship: walnut petrol sand onyx brick
    ~ Island: teal wheat mahogany amber navy
  Teddy:
    about: cozy kids bear puppy dog bunny plush rabbit
    nouns: Picnic Hug Bow
    Old ~: camel cream mocha latte chocolate
    Bedtime ~: toffee powder ivory tan denim
    ~ with a Ribbon: caramel blush vanilla cranberry cocoa
  Wolf:
    about: moody neutral wolves husky coyote
    nouns: Howl Tracks Den
    Northern ~: pewter charcoal fog driftwood snow
    ~ Eyes: smoke amber onyx stone bone
    ~ under the Moon: slate midnight silver spruce frost
  Owl:
    about: cozy earthy owls hawk eagle falcon sparrow
    nouns: Feather Roost Hollow
    Tawny ~ Wing: toffee bark cream hazel amber
    ~ in the Barn: wheat ivory driftwood caramel charcoal
    Watchful ~: mocha midnight honey dusk bone
  Horse:
    about: earthy vintage horses equestrian stable stallion
    nouns: Saddle Paddock Mane
    Bay ~: chestnut espresso tan cognac cream
    ~ Trials: cognac hunter brass ivory navy
    Dappled ~: stone chalk graphite straw walnut
  Deer:
    about: earthy natural fawn stag elk moose reindeer
    nouns: Antlers Glade Tracks
    Spotted ~: camel ivory walnut moss latte
    ~ in the Bracken: cinnamon olive oat bark ochre
    ~ in Winter: mocha frost spruce greige espresso
  Whale:
    about: cool calm whales dolphin shark orca
    nouns: Fluke Pod Watch
    Diving ~: marine steel midnight powder lagoon
    ~ Calf: dusty-blue snow storm glacier sand
    Breaching ~: gunmetal white teal fog prussian
  Penguin:
    about: cool playful penguins puffin
    nouns: Colony March Chick
    Regal ~: onyx snow mango steel ice
    ~ on the Floe: ink baby-blue white cerulean tangerine
    Fluffy ~: ash charcoal porcelain butter powder
  Frog:
    about: fresh playful frogs toad gecko chameleon
    nouns: Pond Chorus Leap
    Rainforest ~: apple poppy holly lemon azure
    ~ on a Lily Pad: leaf pear ballet pine dew
    Marsh ~: avocado umber straw army lichen
  Koi:
    about: bold calm goldfish carp
    nouns: Scales Ripple Pool
    ~ in the Pond: persimmon petrol ivory jade onyx
    Calico ~: vermilion white charcoal mango duck-egg
    Gilded ~: tangerine navy cream gold lagoon
  Ladybug:
    about: playful bold kids ladybird beetle bug insect
    nouns: Spots Wings Picnic
    ~ on a Leaf: red black apple ivory leaf
    Lucky ~: scarlet onyx white blush cherry
    ~ in the Daisies: poppy yellow charcoal snow fern
  Elephant:
    about: neutral calm elephants rhino hippo
    nouns: Herd Calf Walk
    Old ~: stone graphite bone driftwood pebble
    ~ on the Plains: pewter ochre sand olive umber
    Painted ~: ash magenta marigold teal cream
  Swan:
    about: elegant light swans cygnet
    nouns: Feather Wing Glide
    Gliding ~: snow dusty-blue onyx tangerine mist
    ~ Ballet: pearl ballet silver white heather
    ~ in the Reeds: ivory sage steel straw spruce
  Raven:
    about: dark mysterious ravens crow blackbird magpie
    nouns: Feather Wing Call
    Glossy ~: black indigo petrol gunmetal steel
    ~ in the Tower: onyx smoke garnet bone dusk
    ~ on Snow: ink snow slate fog black
  Cat:
    about: cozy playful cats kitten kitty tabby
    nouns: Whiskers Nap Basket
    Marmalade ~: ginger cream cinnamon apricot fern
    Calico ~: charcoal caramel ivory blush walnut
    Siamese ~: oat chocolate sky linen mocha
  Phoenix:
    about: warm bold firebird rebirth
    nouns: Feather Flight Flame
    ~ Reborn: vermilion marigold garnet butter crimson
    ~ from the Ashes: orange charcoal red ash gold
    Imperial ~: scarlet gold grape tangerine peacock
  Angel:
    about: light dreamy angels angelic cherub heaven
    nouns: Wings Halo Choir
    Gilded ~: ivory gold powder champagne white
    ~ in the Clouds: frost periwinkle petal white butter
    Marble ~: pearl greige dusty-blue blush taupe
  Songbird:
    about: natural cheerful bird birds robin cardinal finch kingfisher bluebird
    nouns: Nest Feather Perch
    Red-Breasted ~: persimmon driftwood duck-egg ivory bark
    River ~: lagoon pumpkin marine cream moss
    Golden ~: yellow onyx tan scarlet chalk
