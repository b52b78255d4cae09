export const WidgetTool = () => null;
