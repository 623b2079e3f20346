/* eslint-disable @typescript-eslint/no-require-imports -- each entry throws at import on the other platform */
if (process.env.EXPO_OS === 'web') require('./browser/entry');
else require('./phone/entry');
