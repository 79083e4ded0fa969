function defineScene(comment, categoryIds, ground, shapeNames) {
  return {comment, categoryIds, ground, shapeNames};
}

/** What a demo report says and what its photo shows. */
// prettier-ignore
export const DEMO_SCENES = {
  bench: defineScene('Broken bottles by the bench', ['plastic', 'glass'], 'grass', ['greenBottle', 'plasticBottle', 'brownBottle', 'shards']),
  busStop: defineScene('Bottles behind the bus stop', ['plastic'], 'pavement', ['plasticBottle', 'plasticBottle', 'cup']),
  takeaway: defineScene('Takeaway cups at the metro exit', ['plastic'], 'cobblestones', ['cup', 'cup', 'plasticBottle']),
  runningTrack: defineScene('Water bottles along the running track', ['plastic'], 'grass', ['plasticBottle', 'cup', 'plasticBottle', 'plasticBottle']),
  waterfront: defineScene('Washed up after the storm', ['plastic'], 'sand', ['plasticBottle', 'cup', 'plasticBottle']),
  splitBag: defineScene('Split bag, spreading into the road', ['plastic', 'organic'], 'asphalt', ['sack', 'plasticBottle', 'apple', 'peel']),
  picnic: defineScene('Picnic leftovers under the plane trees', ['plastic', 'metal'], 'grass', ['cup', 'redCan', 'plasticBottle', 'blueCan']),
  playground: defineScene('Glass near the playground, bring gloves', ['glass'], 'sand', ['brownBottle', 'shards', 'greenBottle', 'shards']),
  cycleLane: defineScene('Shards in the cycle lane', ['glass'], 'asphalt', ['greenBottle', 'shards', 'shards']),
  bottleBank: defineScene('Left beside the full bottle bank', ['glass'], 'cobblestones', ['greenBottle', 'brownBottle', 'greenBottle']),
  steps: defineScene('Cans on the steps', ['metal'], 'pavement', ['redCan', 'blueCan', 'redCan', 'blueCan']),
  carPark: defineScene('Crushed cans in the car park', ['metal'], 'asphalt', ['blueCan', 'redCan', 'blueCan']),
  fence: defineScene('Flyers along the fence', ['paper'], 'grass', ['newspaper', 'newspaper', 'newspaper']),
  delivery: defineScene('Wet cardboard blocking the pavement', ['paper'], 'pavement', ['box', 'newspaper']),
  market: defineScene('Fruit left after the market', ['organic'], 'cobblestones', ['peel', 'apple', 'apple', 'peel']),
  monitor: defineScene('Smashed monitor and a keyboard', ['electronic'], 'pavement', ['monitor', 'keyboard']),
  sofa: defineScene('Old sofa on the canal path', ['bulky'], 'cobblestones', ['sofa']),
  tyres: defineScene('Pallet and tyres, needs two people', ['bulky'], 'grass', ['pallet', 'tyre', 'tyre']),
  canister: defineScene('Leaking canister and old batteries', ['hazardous'], 'asphalt', ['canister', 'battery', 'battery', 'battery']),
};
