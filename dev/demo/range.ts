/** `picture` names a drawing in the Fluent Emoji set. */
export type DemoItem = [
  name: string,
  price: string,
  casePack: number,
  picture: string,
  description: string,
];

export interface DemoLine {
  name: string;
  code: string;
  minOrderAmount?: string;
  minOrderQty?: number;
  items: DemoItem[];
}

// prettier-ignore
export const DEMO_RANGE: DemoLine[] = [
  {name: 'Kiln & Table', code: 'KT', minOrderAmount: '200.00', items: [
    ['Harbor Teapot', '21.00', 2, 'teapot', 'Glazed stoneware with a drip-free spout and a steel infuser. Holds 32 oz. Dishwasher safe.'],
    ['Café Cup and Saucer', '7.25', 6, 'hot-beverage', 'A thick-walled 10 oz cup that keeps coffee hot to the last sip.'],
    ['Sencha Tea Bowl', '5.50', 6, 'teacup-without-handle', 'Fired twice for a soft, even glaze. Sits easily in two hands.'],
    ['Breakfast Bowl Set', '9.75', 4, 'bowl-with-spoon', 'A deep 20 oz bowl with its own spoon, gift boxed.'],
    ['Everyday Place Setting', '24.00', 4, 'fork-and-knife-with-plate', 'A 10½ in porcelain plate with a forged knife and fork.'],
    ['Vintner Wine Glass', '6.40', 12, 'wine-glass', 'Lead-free crystal with a pulled stem. Holds 16 oz.'],
    ['Toasting Flutes, Pair', '15.50', 4, 'clinking-glasses', 'Two mouth-blown flutes in a ribboned box. A steady wedding seller.'],
    ['Old Fashioned Tumbler', '4.80', 12, 'tumbler-glass', 'A heavy base and a fine rim. Holds 11 oz.'],
    ['Coupe Cocktail Glass', '6.90', 6, 'cocktail-glass', 'A shallow, wide bowl on a slender stem, for drinks served up.'],
    ['Honey Pot with Dipper', '10.50', 4, 'honey-pot', 'Amber-glazed earthenware with a turned beech dipper.'],
    ['Pantry Jar', '3.95', 12, 'jar', 'Recycled glass with an airtight lid. Holds one quart.'],
    ['Cast Iron Egg Pan', '13.25', 3, 'cooking', 'A pre-seasoned 6 in skillet that goes from stove to table.'],
  ]},
  {name: 'Ember Home', code: 'EH', minOrderAmount: '150.00', items: [
    ['Beeswax Chamber Candle', '8.50', 6, 'candle', 'Pure beeswax in a brass-finish holder. Burns for 40 hours.'],
    ['Terracotta Oil Lamp', '11.00', 4, 'diya-lamp', 'Thrown by hand and painted at the rim. Comes with six cotton wicks.'],
    ['Paper Lantern', '6.75', 6, 'red-paper-lantern', 'Mulberry paper on a bamboo frame. Folds flat; 14 in tall when open.'],
    ['Aegean Vase', '34.00', 1, 'amphora', 'A 16 in two-handled vase, sealed inside to hold water.'],
    ['Walnut Mantel Clock', '46.00', 1, 'mantelpiece-clock', 'A silent quartz movement in a solid walnut case.'],
    ['Twin Bell Alarm Clock', '14.50', 4, 'alarm-clock', 'Enamelled steel, luminous hands, and a bell that means it.'],
    ['Fifteen-Minute Hourglass', '12.00', 4, 'hourglass-not-done', 'Fine golden sand in blown glass, on a turned wood stand.'],
    ['Gallery Frame, 8 × 10', '9.25', 6, 'framed-picture', 'Gilt wood with a glass front. Hangs or stands either way up.'],
    ['Oval Dressing Mirror', '38.00', 1, 'mirror', 'A bevelled mirror in an antiqued frame, 22 in tall.'],
    ['Willow Market Basket', '17.50', 3, 'basket', 'Woven from whole willow, with a wrapped handle.'],
    ['Glass Wind Chime', '7.80', 6, 'wind-chime', 'A painted glass bell with a paper sail and a clear, light note.'],
    ['Oat Milk Soap', '2.65', 24, 'soap', 'A triple-milled 5 oz bar. The case opens into a counter display.'],
  ]},
  {name: 'Potting Shed', code: 'PS', items: [
    ['Fern in Clay Pot', '12.50', 4, 'potted-plant', 'A lifelike fern that never needs water, in an aged 5 in pot.'],
    ['Desert Cactus', '8.25', 6, 'cactus', 'Cast from a real saguaro cutting. Soft to the touch.'],
    ['Tulip Stem', '1.85', 24, 'tulip', 'A real-touch bloom on a wired 18 in stem.'],
    ['Sunflower Stem', '2.40', 24, 'sunflower', 'A 6 in silk head on a flocked 28 in stem.'],
    ['Garden Rose Stem', '2.15', 24, 'rose', 'Just opening, with three sprays of leaves.'],
    ['Meadow Bouquet', '16.00', 3, 'bouquet', 'Eleven mixed stems, tied and wrapped, ready for the vase.'],
    ['Windowsill Herb Kit', '6.95', 8, 'seedling', 'Basil, chive and parsley seed with coir pots and markers.'],
    ['Enamel Garden Pail', '10.75', 4, 'bucket', 'Two gallons of rust-proof enamel with a rolled rim.'],
    ['Toadstool Stake', '3.50', 12, 'mushroom', 'Frost-proof ceramic, for borders and large pots.'],
    ['Pruning Gloves', '7.40', 6, 'gloves', 'Goatskin palms and a breathable back. Two each of three sizes.'],
    ['Monarch Wall Butterfly', '4.25', 12, 'butterfly', 'Painted tin, 7 in across, for indoors or out.'],
    ['Straw Sun Hat', '13.00', 4, 'womans-hat', 'A packable 4 in brim with a grosgrain band.'],
  ]},
  {name: 'Little Acorn', code: 'LA', minOrderQty: 24, items: [
    ['Barnaby Bear', '14.00', 4, 'teddy-bear', 'Fourteen inches of recycled plush with stitched eyes. From birth.'],
    ['Diamond Kite', '8.75', 6, 'kite', 'Ripstop nylon with 100 ft of line. Flies in the lightest breeze.'],
    ['Maple Yo-Yo', '3.25', 12, 'yo-yo', 'Turned from one piece of maple, with a spare string.'],
    ['Nesting Dolls', '12.50', 4, 'nesting-dolls', 'Five painted linden dolls, the tallest 6 in.'],
    ['Wooden Steam Engine', '16.25', 3, 'locomotive', 'Solid beech with magnetic couplings. Fits common wooden track.'],
    ['Pond Sailboat', '18.00', 2, 'sailboat', 'A weighted keel and cotton sails. It really sails.'],
    ['Marching Drum', '11.50', 4, 'drum', 'An 8 in tin drum with a strap and two sticks.'],
    ['Carousel Music Box', '22.00', 2, 'carousel-horse', 'The horse rises and falls to a waltz. No batteries.'],
    ['First Jigsaw', '5.95', 8, 'puzzle-piece', 'Twelve thick pieces in a cotton bag. From two years.'],
    ['Tin Moon Rocket', '9.50', 6, 'rocket', 'A friction motor and a lithographed hull, 9 in tall.'],
    ['Bath Duck', '2.75', 12, 'duck', 'Natural rubber with no hole, so nothing grows inside.'],
    ['Young Painter’s Set', '10.25', 6, 'artist-palette', 'Eight washable colours, two brushes and a birch palette.'],
  ]},
  {name: 'Quill & Ribbon', code: 'QR', items: [
    ['Marbled Journal', '7.50', 6, 'notebook-with-decorative-cover', 'A5, 192 cream pages, sewn to lie flat.'],
    ['Clothbound Ledger', '9.00', 6, 'ledger', 'Ruled and numbered pages with a ribbon marker.'],
    ['Signature Fountain Pen', '19.50', 3, 'fountain-pen', 'A medium steel nib, with a converter and two cartridges.'],
    ['Cedar Pencil', '0.4375', 144, 'pencil', 'Incense cedar with a smooth HB core. Sold loose from the tub.'],
    ['Letterpress Love Note', '0.99', 24, 'love-letter', 'Printed on cotton stock, with a lined envelope.'],
    ['Keepsake Gift Box', '3.10', 12, 'wrapped-gift', 'A rigid 8 in box with its bow already tied.'],
    ['Satin Bow', '0.85', 48, 'ribbon', 'A 5 in double-faced satin bow with an adhesive back.'],
    ['Crane Scissors', '6.25', 6, 'scissors', 'Forged steel blades, fine enough for thread and paper.'],
    ['Desk Globe', '28.00', 1, 'globe-showing-americas', 'An 8 in globe with raised relief, on a brass-finish stand.'],
    ['Brass Pocket Compass', '11.75', 4, 'compass', 'A working compass with a lid that can be engraved.'],
    ['Perpetual Desk Calendar', '8.40', 6, 'spiral-calendar', 'Turn the cards; it never goes out of date.'],
    ['Confetti Popper', '1.20', 36, 'party-popper', 'Spring-loaded, with confetti that dissolves in rain.'],
  ]},
];
