patterns:
  any: ~ Tale, ~ Dance, ~ Dream, ~ Song, ~ Parade, ~ Study, ~ Portrait, ~ Kingdom, ~ Legend, Little ~, ~ *, * ~
  light: ~ at Dawn
  dark: ~ at Dusk, ~ Shadow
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
    Pale ~: ash burgundy ink porcelain dusk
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
    about: cozy kids bear puppy dog bunny plush
    nouns: Picnic Hug Bow
    Old ~: camel cream mocha latte chocolate
    Bedtime ~: toffee powder ivory tan denim
    ~ with a Ribbon: caramel blush vanilla cranberry cocoa
