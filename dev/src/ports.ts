export const API_PORT = Number(process.env.PORT ?? 3000);
export const EXPO_PORT = Number(process.env.EXPO_PORT ?? 8081);
