import clsx from 'clsx';
import { View } from 'react-native';
import type { LineageNode } from '../../domain/lineage';

/** Deeper branches share the last lane and name their parent instead. */
export const MAX_LANE_INDEX = 3;

const DASH_INDEXES = [0, 1, 2, 3];

function hasBranchCurve(node: LineageNode): boolean {
  return node.startsBranch && node.depth <= MAX_LANE_INDEX;
}

/** The lines of shallower lanes, which pass this row on the way to a newer clone. */
function PassingLanes({ node }: { node: LineageNode }) {
  return Array.from(
    { length: Math.min(node.depth, MAX_LANE_INDEX) },
    (_, laneIndex) => (
      <View key={laneIndex} className="w-5 items-center">
        <View className="w-0.5 flex-1 bg-connector" />
      </View>
    ),
  );
}

interface MarkerConnectorsProps {
  node: LineageNode;
}

/** Drawn beside the "earlier trial deleted" marker. */
export function MarkerConnectors({ node }: MarkerConnectorsProps) {
  return (
    <View aria-hidden className="flex-row">
      <PassingLanes node={node} />
      <View className="w-5 items-center justify-around">
        {!hasBranchCurve(node) &&
          DASH_INDEXES.map(index => (
            <View key={index} className="h-1 w-0.5 bg-connector" />
          ))}
      </View>
    </View>
  );
}

interface NodeConnectorsProps {
  node: LineageNode;
  isCurrent: boolean;
}

/** Drawn beside a trial's card: its dot, and the lines to its parent and children. */
export function NodeConnectors({ node, isCurrent }: NodeConnectorsProps) {
  const sharesLane = node.depth > MAX_LANE_INDEX;
  const hasCurve = hasBranchCurve(node);
  const hasLineAbove =
    !hasCurve && (node.parent !== null || node.trial.hasDeletedParent);
  return (
    <View aria-hidden className="flex-row">
      <PassingLanes node={node} />
      <View className="w-5 items-center">
        {hasCurve && (
          <View className="absolute right-4 top-0 mr-px h-7 w-3.5 rounded-bl-xl border-b-2 border-l-2 border-connector" />
        )}
        <View className={clsx('h-5 w-0.5', hasLineAbove && 'bg-connector')} />
        <View
          className={clsx(
            'h-3.5 w-3.5 rounded-full border-2',
            isCurrent
              ? 'border-primary bg-primary'
              : 'border-foreground-muted bg-background',
          )}
        />
        {(node.hasChildren || sharesLane) && (
          <View className="w-0.5 flex-1 bg-connector" />
        )}
      </View>
    </View>
  );
}
