// Hermes lacks these built-ins, so a test that reaches one must fail as the phone would.
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(Object, 'groupBy');
Reflect.deleteProperty(Map, 'groupBy');
