import { DEFAULT_STROKE_WIDTH } from '@paperdesk/geometry';

export const TOOLS = [
  { name: 'highlighter', label: 'Highlighter', icon: 'marker' },
  { name: 'pen', label: 'Pen', icon: 'draw-pen' },
  { name: 'text', label: 'Text', icon: 'format-text' },
  { name: 'note', label: 'Note', icon: 'comment-text-outline' },
  { name: 'eraser', label: 'Eraser', icon: 'eraser' },
] as const;
type ToolName = (typeof TOOLS)[number]['name'];

export const HIGHLIGHT_COLORS = [
  { label: 'Yellow', value: '#FFE600' },
  { label: 'Green', value: '#4CE06A' },
] as const;

export const PEN_COLORS = [
  { label: 'Black', value: '#000000' },
  { label: 'Blue', value: '#1546D2' },
  { label: 'Red', value: '#D62718' },
  { label: 'Green', value: '#12823B' },
  { label: 'Orange', value: '#F07800' },
  { label: 'Purple', value: '#8230C4' },
] as const;

/** In points. */
export const STROKE_WIDTHS = [1, 2, 3, 4, 5, 6, 7, 8];
export const FONT_SIZES = [6, 8, 9, 10, 11, 12, 14, 16, 20, 24, 30, 36, 48, 60, 72, 96, 144];

export interface ToolSettings {
  toolName: ToolName;
  highlightColor: string;
  penColor: string;
  strokeWidth: number;
}

export const INITIAL_TOOL_SETTINGS: ToolSettings = {
  toolName: 'highlighter',
  highlightColor: HIGHLIGHT_COLORS[0].value,
  penColor: PEN_COLORS[0].value,
  strokeWidth: DEFAULT_STROKE_WIDTH,
};
