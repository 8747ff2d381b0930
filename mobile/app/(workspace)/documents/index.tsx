import { MAX_DOCUMENT_QUERY_LENGTH } from '@paraph/api-schema';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { type DocumentFilter, DocumentFilters } from '@/components/documents/document-filters';
import { DocumentList } from '@/components/documents/document-list';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { StateMessage } from '@/components/ui/state-message';
import { useApiList } from '@/hooks/use-api';
import { useDebouncedText } from '@/hooks/use-debounced-text';

export default function DocumentsScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<DocumentFilter>({});
  const query = useDebouncedText(searchText, MAX_DOCUMENT_QUERY_LENGTH) || undefined;
  const isFiltered = [query, ...Object.values(filter)].some(Boolean);
  const documentsQuery = useApiList('listDocuments', { ...filter, query }, { isTransient: isFiltered });
  const openNewDocument = (): void => router.push('/documents/new');

  function clearFilters(): void {
    setSearchText('');
    setFilter({});
  }

  return (
    <Screen>
      <StackHeader
        title="Documents"
        actions={<Button label="New" icon="add" isCompact className="mr-1" onPress={openNewDocument} />}
      >
        <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search titles and contents" />
        <DocumentFilters filter={filter} onChange={setFilter} />
      </StackHeader>
      <DocumentList
        query={documentsQuery}
        emptyState={
          isFiltered ? (
            <StateMessage icon="search-off" title="No documents match" description="Try other words or fewer filters.">
              <Button label="Show all documents" variant="secondary" isCompact onPress={clearFilters} />
            </StateMessage>
          ) : (
            <StateMessage
              icon="description"
              title="No documents yet"
              description="Upload a file, or hold a message in a chat and choose Make document."
            >
              <Button label="New document" isCompact onPress={openNewDocument} />
            </StateMessage>
          )
        }
      />
    </Screen>
  );
}
