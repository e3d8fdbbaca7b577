ALTER INDEX "memberships_search" SET (gin_pending_list_limit = 512);
