export const Home = (): null => null;
