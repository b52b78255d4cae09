import type { CSSProperties } from 'react';

type Edges = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** As much of `buildWidgetTree`'s result as Cardfold's widget uses. */
export interface AndroidTree {
  type: string;
  children?: AndroidTree[];
  props: Partial<{
    width: number | string;
    height: number | string;
    weight: number;
    margin: Edges;
    padding: Edges;
    orientation: string;
    gravity: number;
    separator: { size: number };
    backgroundColor: string;
    backgroundGradient: { from: string; to: string };
    borderRadius: { topLeft: number };
    clickActionData: { uri: string };
    accessibilityLabel: string;
    svgString: string;
    text: string;
    color: string;
    fontSize: number;
    fontWeight: string;
    textAlign: 'left' | 'right';
    maxLines: number;
  }>;
}

const CENTRED = {
  horizontally: (gravity: number) => (gravity & 7) === 1,
  vertically: (gravity: number) => (gravity & 112) === 16,
};
/** Inter's line, and the padding that a TextView adds above and below it, in ems. */
const INTER = { line: 1.21, above: 0.14, below: 0.09 };

/** Android puts the alpha first. */
const cssColor = (color = '') => (color.length === 9 ? `#${color.slice(3)}${color.slice(1, 3)}` : color);
const cssEdges = (edges?: Edges) =>
  edges && `${edges.top}px ${edges.right}px ${edges.bottom}px ${edges.left}px`;

function frameOf({ props }: AndroidTree): CSSProperties {
  const { backgroundGradient: gradient } = props;
  return {
    boxSizing: 'border-box',
    flex: `${props.weight ?? 0} 0 auto`,
    width: typeof props.width === 'number' ? props.width : undefined,
    height: typeof props.height === 'number' ? props.height : undefined,
    margin: cssEdges(props.margin),
    padding: cssEdges(props.padding),
    borderRadius: props.borderRadius?.topLeft,
    background: gradient
      ? `linear-gradient(to bottom right, ${gradient.from}, ${gradient.to})`
      : cssColor(props.backgroundColor),
  };
}

function TextView({ tree }: { tree: AndroidTree }) {
  const { text, color, fontSize, fontWeight, textAlign, maxLines } = tree.props;
  const lines: CSSProperties =
    maxLines === 1
      ? { whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
      : { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: maxLines };
  const font = `${fontWeight} ${fontSize}px/${INTER.line} Inter`;
  return (
    <div style={{ ...frameOf(tree), font, padding: `${INTER.above}em 0 ${INTER.below}em` }}>
      <div
        style={{
          ...lines,
          overflow: 'hidden',
          textAlign,
          color: cssColor(color),
          textRendering: 'geometricPrecision',
        }}
      >
        {text}
      </div>
    </div>
  );
}

/** Draws the tree as Android's views would lay it out. A tap loads its link afresh, like a cold start. */
export function AndroidView({ tree }: { tree: AndroidTree }) {
  const { orientation, gravity = 0, separator, clickActionData, accessibilityLabel, svgString } = tree.props;
  if (tree.type === 'TextWidget') return <TextView tree={tree} />;
  if (svgString)
    return <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svgString)}`} style={frameOf(tree)} />;

  const row = orientation === 'HORIZONTAL';
  const [along, across] = row
    ? [CENTRED.horizontally, CENTRED.vertically]
    : [CENTRED.vertically, CENTRED.horizontally];
  return (
    <div
      style={{
        ...frameOf(tree),
        position: clickActionData && 'relative',
        display: 'flex',
        flexDirection: row ? 'row' : 'column',
        justifyContent: along(gravity) ? 'center' : 'flex-start',
        alignItems: across(gravity) ? 'center' : 'flex-start',
        gap: separator?.size,
      }}
    >
      {clickActionData && (
        <a
          aria-label={accessibilityLabel}
          href={clickActionData.uri.replace('cardfold://', '/')}
          style={{ position: 'absolute', inset: 0 }}
        />
      )}
      {tree.children?.map((child, at) => (
        <AndroidView key={at} tree={child} />
      ))}
    </div>
  );
}
