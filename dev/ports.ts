/** Where `npm run dev` listens. */
export const PORTS = { server: 3000, phone: 8081, preview: 8082 } as const;
