export const map = {
  views: {
    list: 'List',
    map: 'Map',
    trip: 'Trip ({{count, number}})',
    trip_zero: 'Trip',
  },
  viewsLabel: 'Show customers as',
  label: 'Map of customers',
  credits: '© OpenStreetMap contributors · GeoNames · Natural Earth',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fit: 'Fit to my customers',
  locate: 'My position',
  here: 'You are here',
  pin: 'Pin: {{name}}',
  cluster: '{{count, number}} customers',
  withStops_one: '{{name}}, stop {{numbers}}',
  withStops_other: '{{name}}, stops {{numbers}}',
  sharedPoint: '{{count, number}} customers here',
  lastOrder: 'Last order',
  details: 'Details',
  gaps: {unknown: 'No location', waiting: 'Pin after sync'},
  gapHints: {
    unknown:
      'Not on the map. Check the town, region, postal code and country of the billing address.',
    waiting: 'The address is looked up at the next sync.',
  },
  unpinned: '{{count, number}} not on the map',
  empty: 'Customers with an address appear here',
  loading: 'Loading the map…',
  failedTitle: 'The map could not be loaded',
  failedMessage:
    'Connect, and open the app again. From then on the map works offline.',
  noPosition: {
    denied:
      'Linefolio may not use your location. You can allow it in this device’s settings.',
    unavailable:
      'Your position could not be found. Check that location is turned on.',
  },
};

export const trip = {
  add: 'Add to trip',
  addNamed: 'Add {{name}} to the trip',
  remove: 'Remove from trip',
  removeNamed: 'Remove {{name}} from the trip',
  stop: 'Stop {{number}}: {{name}}',
  visited: 'Visited {{name}}',
  newOrder: 'New order for {{name}}',
  progress: '{{done, number}} of {{count, number}} visited',
  byDistance: 'Nearest first, in a straight line',
  byName: 'Sorted by name',
  locating: 'Finding your position…',
  clear: 'Clear trip',
  clearTitle: 'Clear the trip?',
  clearMessage: 'Its stops are removed. The customers stay as they are.',
  emptyTitle: 'No stops yet',
  emptyMessage: 'Tap a customer’s pin on the map, then “Add to trip”.',
  km: '{{distance}} km',
  miles: '{{distance}} mi',
};
