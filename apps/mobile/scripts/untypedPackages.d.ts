declare module 'plist';
declare module 'spdx-satisfies';
