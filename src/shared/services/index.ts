export * from './core';
export { ServicesProvider, useServices } from './ui/servicesContext';
