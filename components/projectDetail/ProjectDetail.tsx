import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { openEntry } from '@/hooks/openEntry';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useEntrySelection } from '@/hooks/useEntrySelection';
import { PaneWidthContext } from '@/hooks/usePaneWidth';
import type { ProjectOverview } from '@/models/project';
import type { ProjectTab } from '@/utils/routes';

import { ProjectPane } from './ProjectPane';
import { SelectedEntryPane } from './SelectedEntryPane';

const MIN_TWO_PANE_WIDTH = 900;
const LIST_PANE_WIDTH = 400;

interface ProjectDetailProps {
  project: ProjectOverview;
  tab: ProjectTab;
  onSelectTab: (tab: ProjectTab) => void;
}

/** In a wide window, an entry opens in a second pane instead of its own screen. */
export function ProjectDetail({ project, tab, onSelectTab }: ProjectDetailProps): ReactNode {
  const { width } = useWindowDimensions();
  const styles = useStyles();
  const selection = useEntrySelection(project.id);
  const hasTwoPanes = width >= MIN_TWO_PANE_WIDTH;
  const listWidth = hasTwoPanes ? LIST_PANE_WIDTH : width;

  return (
    <View style={styles.panes}>
      <PaneWidthContext value={listWidth}>
        <View style={[styles.listPane, { width: listWidth }]}>
          <ProjectPane
            project={project}
            tab={tab}
            selectedEntryId={hasTwoPanes ? selection.entryId : undefined}
            onSelectTab={onSelectTab}
            onPressEntry={hasTwoPanes ? selection.selectEntry : openEntry}
          />
        </View>
      </PaneWidthContext>
      {hasTwoPanes && (
        <PaneWidthContext value={width - listWidth}>
          <View style={styles.entryPane}>
            <SelectedEntryPane selection={selection} hasEntries={project.entryCount > 0} />
          </View>
        </PaneWidthContext>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { overflow: 'hidden' },
  entryPane: { flex: 1, borderLeftWidth: 1, borderColor: palette.border },
}));
