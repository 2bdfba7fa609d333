require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');
