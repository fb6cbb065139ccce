import { memo } from 'react';
import { View } from 'react-native';
import DeletedParentMarker from '../../components/trials/DeletedParentMarker';
import type { LineageNode } from '../../domain/lineage';
import LineageCard from './LineageCard';
import { MarkerConnectors, NodeConnectors } from './LineageConnectors';

interface LineageRowProps {
  node: LineageNode;
  isCurrent: boolean;
}

function LineageRow({ node, isCurrent }: LineageRowProps) {
  return (
    <View>
      {node.trial.hasDeletedParent && (
        <View className="flex-row gap-2">
          <MarkerConnectors node={node} />
          <View className="flex-1 pb-3">
            <DeletedParentMarker />
          </View>
        </View>
      )}
      <View className="flex-row gap-2">
        <NodeConnectors node={node} isCurrent={isCurrent} />
        <View className="flex-1 pb-3">
          <LineageCard node={node} isCurrent={isCurrent} />
        </View>
      </View>
    </View>
  );
}

export default memo(LineageRow);
