export const INSTALL_ID_HEADER = 'X-Install-Id';
