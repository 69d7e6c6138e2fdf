import type { ReactElement } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import { ScrollContent } from '../../ui/ScrollContent';
import { TabScreen } from '../../ui/TabScreen';
import { Tile } from '../../ui/Tile';
import { TileGrid } from '../../ui/TileGrid';
import { DOCUMENT_TOOL_IDS, documentTools } from './documentTools';

export function ToolsScreen(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <TabScreen title="Tools">
      <ScrollContent isFullWidth>
        <TileGrid>
          <Tile
            label="Merge"
            description="Combine files and photos"
            icon="call-merge"
            onPress={() => navigation.navigate('Merge', { documentIds: [] })}
          />
          {DOCUMENT_TOOL_IDS.map((toolId) => (
            <Tile
              key={toolId}
              {...documentTools[toolId]}
              onPress={() => navigation.navigate('ChooseDocument', { toolId })}
            />
          ))}
        </TileGrid>
      </ScrollContent>
    </TabScreen>
  );
}
