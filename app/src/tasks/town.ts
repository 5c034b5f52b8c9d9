import {areaSchema, configSchema} from '@village-walk/core';
import {z} from 'zod';
import {callApi} from '../services/api';
import {useTown} from '../stores/town';

const areasSchema = z.array(areaSchema);

export async function refreshTown(): Promise<void> {
  const [config, areas] = await Promise.all([
    callApi('GET', '/config', configSchema),
    callApi('GET', '/areas', areasSchema),
  ]);
  useTown.setState({config, areas});
}
