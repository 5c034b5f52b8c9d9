import {
  RANKING_SCOPES,
  type RankingScope,
  teamOfScope,
} from '@village-walk/core';
import {AutocompleteInput, ReferenceInput} from 'react-admin';
import {useFormContext, useWatch} from 'react-hook-form';
import {ChoiceInput} from '../../components/ChoiceInput';
import {texts} from '../../locales';

/** Fills a form's `scope`, and `scopeId` for a list within a group or area. */
export function ScopeInputs() {
  const {rankings: t, common} = texts();
  const {setValue} = useFormContext();
  const team = teamOfScope(useWatch<{scope: RankingScope}>({name: 'scope'}));
  return (
    <>
      <ChoiceInput
        source="scope"
        label={t.scope}
        choices={RANKING_SCOPES.map(id => ({id, name: t.scopes[id]}))}
        onChange={() => setValue('scopeId', null)}
      />
      {team && (
        <ReferenceInput key={team} source="scopeId" reference={`${team}s`}>
          <AutocompleteInput
            fullWidth
            label={t[team]}
            optionText="name"
            noOptionsText={common.noMatch}
            helperText={false}
          />
        </ReferenceInput>
      )}
    </>
  );
}
