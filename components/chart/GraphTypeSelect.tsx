import { memo, type ReactNode } from 'react';

import { Select } from '@/components/ui/Select';
import { GRAPH_LABELS, GRAPH_TYPES } from '@/constants/graphTypes';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { setGraphType } from '@/models/store/graphSlice';

const TYPE_OPTIONS = GRAPH_TYPES.map((type) => ({ value: type, ...GRAPH_LABELS[type] }));

export const GraphTypeSelect = memo(function GraphTypeSelect(): ReactNode {
  const dispatch = useAppDispatch();
  const type = useAppSelector((state) => state.graph.type);
  return (
    <Select
      testID="graph-type-select"
      label="Graph type"
      options={TYPE_OPTIONS}
      value={type}
      onChange={(nextType) => dispatch(setGraphType(nextType))}
    />
  );
});
