// The build loads these files as text.

declare module '*.bas' {
  const text: string;
  export default text;
}

declare module '*.xcu' {
  const text: string;
  export default text;
}

declare module '*.xlb' {
  const text: string;
  export default text;
}

declare module '*.xlc' {
  const text: string;
  export default text;
}
