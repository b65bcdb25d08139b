declare module 'sanscript' {
  const Sanscript: {
    t(text: string, from: 'devanagari' | 'bengali', to: 'iast'): string;
  };
  export default Sanscript;
}
