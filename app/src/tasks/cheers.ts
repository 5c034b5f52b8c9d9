import {cheersSchema} from '@village-walk/core';
import {callApi} from '../services/api';
import {useCheers} from '../stores/cheers';

export async function loadCheers(): Promise<void> {
  useCheers.setState({cheers: await callApi('GET', '/cheers', cheersSchema)});
}

export async function sendCheer(entityId: string): Promise<void> {
  useCheers.setState({
    cheers: await callApi('POST', '/cheers', cheersSchema, {entityId}),
  });
}
