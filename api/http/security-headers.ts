import helmet from 'helmet';

/** Helmet itself, since its Fastify plug-in works the policy out again for every request. */
export const setSecurityHeaders = helmet({
  strictTransportSecurity: { includeSubDomains: false },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      // Members' pages also work over plain HTTP on a shop's own network.
      upgradeInsecureRequests: null,
    },
  },
});
